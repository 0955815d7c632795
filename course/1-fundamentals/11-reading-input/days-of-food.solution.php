<?php
$name = trim(fgets(STDIN));
$bagGrams = (int) fgets(STDIN);
$dailyGrams = (int) fgets(STDIN);
$days = intdiv($bagGrams, $dailyGrams);
echo "Days for $name: $days\n";
