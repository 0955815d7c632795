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
    $take = $db->prepare('
        UPDATE stock
        SET quantity = quantity - ?
        WHERE name = ? AND quantity >= ?
    ');
    $db->beginTransaction();
    foreach ($items as [$name, $count]) {
        $take->execute(
            [$count, $name, $count]
        );
        if ($take->rowCount() === 0) {
            $db->rollBack();
            return false;
        }
    }
    $db->commit();
    return true;
}

$db = new PDO('sqlite::memory:');
$db->exec('CREATE TABLE stock (
    name TEXT NOT NULL PRIMARY KEY,
    quantity INTEGER NOT NULL
        CHECK (quantity >= 0)
)');

$stock = parsePairs(fgets(STDIN));
$insert = $db->prepare('
    INSERT INTO stock (name, quantity)
    VALUES (?, ?)
');
foreach ($stock as $pair) {
    $insert->execute($pair);
}

while (($line = fgets(STDIN)) !== false) {
    $items = parsePairs($line);
    echo placeOrder($db, $items)
        ? "ok\n"
        : "rejected\n";
}

$rows = $db->query('
    SELECT name, quantity FROM stock
    ORDER BY name
');
foreach ($rows as $row) {
    echo $row['name'], ' ';
    echo $row['quantity'], "\n";
}
