<?php
// Returns [name, revenue in cents],
// or null if $line is invalid.
function parseSale(string $line): ?array
{
    $regex = '/^([^,]+),(\d+),(\d+)\z/';
    if (!preg_match($regex, $line, $parts)) {
        return null;
    }
    return [
        mb_strtolower($parts[1]),
        (int) $parts[2] * (int) $parts[3],
    ];
}

$revenues = [];
$skippedCount = 0;

while (($line = fgets(STDIN)) !== false) {
    $sale = parseSale(trim($line));
    if ($sale === null) {
        $skippedCount++;
        continue;
    }
    [$name, $cents] = $sale;
    $revenues[$name] =
        ($revenues[$name] ?? 0) + $cents;
}

// Sorting is stable: ties keep key order.
ksort($revenues);
arsort($revenues);
$topThree = array_slice(
    $revenues, 0, 3, preserve_keys: true
);

foreach ($topThree as $name => $cents) {
    printf("%s %.2f\n", $name, $cents / 100);
}
echo "Skipped: $skippedCount\n";
