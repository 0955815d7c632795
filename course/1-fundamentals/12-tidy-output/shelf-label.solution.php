<?php
$number = (int) fgets(STDIN);
$name = trim(fgets(STDIN));
$cents = (int) fgets(STDIN);

$price = $cents / 100;
$format = "%04d %-10s%7.2f\n";
printf($format, $number, $name, $price);
