<?php
while (($line = fgets(STDIN)) !== false) {
    $song = trim($line);
    if ($song === ""
        || $song[0] === "#") {
        break;
    }
    if ($song === "end") {
        exit;
    }
    echo "$song\n";
}
echo "Done\n";
