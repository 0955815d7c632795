<?php
$month = (int) fgets(STDIN);
echo match ($month) {
    2 => 28,
    4, 6, 9, 11 => 30,
    default => 31,
};
