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
    foreach ($people as $person) {
        try {
            $insert->execute($person);
            $addedCount++;
        } catch (PDOException $error) {
            $code = $error->getCode();
            if ($code !== '23000') {
                throw $error;
            }
            $insert->closeCursor();
        }
    }
    return $addedCount;
}
