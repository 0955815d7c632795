<?php
require __DIR__ . '/db.php';

function listTopThree(
    PDO $db,
    string $sort
): array {
    $order = match ($sort) {
        'price' => 'price, name',
        'stock' => 'stock DESC, name',
        default => 'name',
    };
    $sql = "SELECT name FROM products
        ORDER BY $order LIMIT 3";

    return $db->query($sql)->fetchAll(
        PDO::FETCH_COLUMN
    );
}
