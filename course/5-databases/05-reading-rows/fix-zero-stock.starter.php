<?php
require __DIR__ . '/db.php';

function getStock(
    PDO $db,
    string $name
): ?int {
    $select = $db->prepare('
        SELECT stock FROM products
        WHERE name = ?
    ');
    $select->execute([$name]);
    $stock = $select->fetchColumn();
    return $stock ?: null;
}
