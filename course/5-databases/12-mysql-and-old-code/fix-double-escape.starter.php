<?php
require __DIR__ . '/db.php';

function saveCity(
    PDO $db,
    int $id,
    string $city
): void {
    // Escapes &, < and > only.
    $city = htmlspecialchars(
        $city, ENT_NOQUOTES
    );
    $update = $db->prepare('
        UPDATE customers SET city = ?
        WHERE id = ?
    ');
    $update->execute(
        [addslashes($city), $id]
    );
}
