<?php
$best = null;
while (($line = fgets(STDIN)) !== false) {
    $profit = (int) $line;
    if ($best === null
        || $profit > $best) {
        $best = $profit;
    }
}
echo $best === null
    ? "No days\n"
    : "Best: $best\n";
