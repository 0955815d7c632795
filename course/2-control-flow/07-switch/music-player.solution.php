<?php
switch ($button) {
    case "next":
    case "skip":
        $track++;
        break;
    case "reset":
        $track = 1;
        break;
    default:
        echo "Unknown\n";
}
echo "Track $track\n";
