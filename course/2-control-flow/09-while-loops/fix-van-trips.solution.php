<?php
$trips = 0;
while ($boxes > 0) {
    $boxes -= 12;
    $trips++;
}
echo "Trips: $trips\n";
