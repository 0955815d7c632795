<?php
require __DIR__ . '/db.php';

function addCustomer(
    PDO $db,
    string $name,
    string $email
): void {
    $insert = $db->prepare("
        INSERT INTO customers
            (name, email)
        VALUES (?, ?)
    ");
    $insert->execute([$name, $email]);
}
