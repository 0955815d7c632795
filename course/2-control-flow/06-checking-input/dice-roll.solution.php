<?php
$answer = trim(fgets(STDIN));
if (!ctype_digit($answer)) {
    exit("Digits only\n");
}
$roll = (int) $answer;
if ($roll < 1 || $roll > 6) {
    exit("Out of range\n");
}
echo "Move $roll\n";
