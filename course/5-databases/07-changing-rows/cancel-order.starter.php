<?php
require __DIR__ . '/db.php';

function cancelOrder(
    PDO $db,
    int $id,
    int $userId
): bool {
    // Delete it if the rules allow.

}
