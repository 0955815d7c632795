<?php
// Use $start and $hours.

