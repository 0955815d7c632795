<?php
require __DIR__ . '/db.php';

function searchNames(
    PDO $db,
    string $term
): array {
    $select = $db->query("
        SELECT name FROM products
        WHERE name LIKE '%$term%'
        ORDER BY name
    ");
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
