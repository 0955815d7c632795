<?php
switch ($medal) {
    case "gold":
        $points = 5;
    case "silver":
        $points = 3;
    case "bronze":
        $points = 1;
        break;
    default:
        $points = 0;
}
echo "Points: $points\n";
