<?php
require __DIR__ . '/db.php';

function addPen(
    PDO $db,
    string $name,
    int $price
): int {
    $insert = $db->prepare("
        INSERT INTO products
            (name, price, category)
        VALUES (?, ?, 'pens')
    ");
    $insert->execute([$name, $price]);
    return (int) $db->lastInsertId();
}
