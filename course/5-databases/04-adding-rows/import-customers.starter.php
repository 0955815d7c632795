<?php
require __DIR__ . '/db.php';

function importCustomers(
    PDO $db,
    array $people
): int {
    $insert = $db->prepare('
        INSERT INTO customers
            (name, email)
        VALUES (?, ?)
    ');
    $addedCount = 0;
    // Execute it for each person.

    return $addedCount;
}
