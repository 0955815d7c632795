<?php
$trips = 0;
do {
    $boxes -= 12;
    $trips++;
} while ($boxes >= 0);
echo "Trips: $trips\n";
