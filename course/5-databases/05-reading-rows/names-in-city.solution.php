<?php
require __DIR__ . '/db.php';

function findNames(
    PDO $db,
    string $city
): array {
    $select = $db->prepare('
        SELECT name FROM customers
        WHERE city = ? ORDER BY name
    ');
    $select->execute([$city]);
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
