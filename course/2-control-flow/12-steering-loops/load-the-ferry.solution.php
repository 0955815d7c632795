<?php
$load = 0;
while (($line = fgets(STDIN)) !== false) {
    $entry = trim($line);
    if (!ctype_digit($entry)) {
        continue;
    }
    $tonnes = (int) $entry;
    if ($load + $tonnes > 20) {
        break;
    }
    $load += $tonnes;
}
echo "Load: $load\n";
