<?php
$balance = 0;
$declines = 0;

while (($line = fgets(STDIN)) !== false) {
    $line = trim($line);
    // "add 50" gives "add " and "50".
    $prefix = substr($line, 0, 4);
    $digits = substr($line, 4);

    // Handle stop.

    // Report and skip an invalid line.

    // Add, pay or decline.

    // Lock on the third decline.
}

echo "Balance: $balance\n";
