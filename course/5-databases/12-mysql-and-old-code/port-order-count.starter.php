<?php
require __DIR__ . '/db.php';

function countOrders(
    PDO $db,
    int $id,
    string $status
): int {
    // Use a prepared statement.

}
