<?php
require __DIR__ . '/db.php';

function addDelivery(
    PDO $db,
    array $items
): bool {
    $add = $db->prepare('UPDATE products
        SET stock = stock + ?
        WHERE name = ?');
    // Add every item in a transaction.

}
