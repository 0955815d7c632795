<?php
// Use $song and $artist.

