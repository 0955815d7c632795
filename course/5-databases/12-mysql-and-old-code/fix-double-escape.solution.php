<?php
require __DIR__ . '/db.php';

function saveCity(
    PDO $db,
    int $id,
    string $city
): void {
    $update = $db->prepare('
        UPDATE customers SET city = ?
        WHERE id = ?
    ');
    $update->execute([$city, $id]);
}
