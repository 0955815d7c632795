<?php
require __DIR__ . '/db.php';

function findOtherIds(
    PDO $db,
    string $city
): array {
    $select = $db->prepare('
        SELECT id FROM customers
        WHERE city <> ? OR city IS NULL
        ORDER BY id
    ');
    $select->execute([$city]);
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
