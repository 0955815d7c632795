<?php
// Inspect $answer.

