<?php
require __DIR__ . '/db.php';

function sumPrices(
    PDO $db,
    array $names
): int {
    if ($names === []) {
        return 0;
    }
    $placeholders = implode(
        ', ',
        array_fill(0, count($names), '?')
    );
    $select = $db->prepare("
        SELECT SUM(price) FROM products
        WHERE name IN ($placeholders)
    ");
    $select->execute($names);
    return $select->fetchColumn() ?? 0;
}
