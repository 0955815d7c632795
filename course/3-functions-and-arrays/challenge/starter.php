<?php
// Returns [name, revenue in cents],
// or null if $line is invalid.
function parseSale(string $line): ?array
{
    return null;
}

$revenues = [];
$skippedCount = 0;

while (($line = fgets(STDIN)) !== false) {
    $sale = parseSale(trim($line));
    // Update $skippedCount or $revenues.
}

// Sort $revenues and print the top 3.

echo "Skipped: $skippedCount\n";
