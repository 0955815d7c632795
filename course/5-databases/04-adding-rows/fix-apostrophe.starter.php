<?php
require __DIR__ . '/db.php';

function addCustomer(
    PDO $db,
    string $name,
    string $email
): void {
    $db->exec("
        INSERT INTO customers
            (name, email)
        VALUES ('$name', '$email')
    ");
}
