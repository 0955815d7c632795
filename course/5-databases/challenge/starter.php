<?php
// 'pen:5' gives [['pen', 5]].
function parsePairs(string $line): array
{
    $pairs = [];
    $parts = explode(',', trim($line));
    foreach ($parts as $part) {
        [$name, $count] =
            explode(':', $part);
        $pairs[] = [$name, (int) $count];
    }
    return $pairs;
}

function placeOrder(
    PDO $db,
    array $items
): bool {
    // 2. Take every item, or none.

    return false;
}

$db = new PDO('sqlite::memory:');
$db->exec('CREATE TABLE stock (
    name TEXT NOT NULL PRIMARY KEY,
    quantity INTEGER NOT NULL
        CHECK (quantity >= 0)
)');

$stock = parsePairs(fgets(STDIN));
// 1. Insert each pair of $stock.

while (($line = fgets(STDIN)) !== false) {
    $items = parsePairs($line);
    echo placeOrder($db, $items)
        ? "ok\n"
        : "rejected\n";
}

// 3. Print the stock, ordered by name.
