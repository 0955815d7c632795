<?php
require __DIR__ . '/db.php';

function searchNames(
    PDO $db,
    string $term
): array {
    $select = $db->prepare("
        SELECT name FROM products
        WHERE name LIKE ?
        ORDER BY name
    ");
    $select->execute(["%$term%"]);
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
