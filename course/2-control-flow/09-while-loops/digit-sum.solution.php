<?php
$sum = 0;
while ($number > 0) {
    $sum += $number % 10;
    $number = intdiv($number, 10);
}
echo "$sum\n";
