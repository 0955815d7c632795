<?php
echo get_debug_type($answer), "\n";
var_dump($answer);
