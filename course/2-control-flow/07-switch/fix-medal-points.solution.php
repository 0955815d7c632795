<?php
switch ($medal) {
    case "gold":
        $points = 5;
        break;
    case "silver":
        $points = 3;
        break;
    case "bronze":
        $points = 1;
        break;
    default:
        $points = 0;
}
echo "Points: $points\n";
