<?php
while (($line = fgets(STDIN)) !== false) {
    $song = trim($line);
    if ($song === ""
        || $song[0] === "#") {
        continue;
    }
    if ($song === "end") {
        break;
    }
    echo "$song\n";
}
echo "Done\n";
