<?php
require __DIR__ . '/db.php';

function cancelOrder(
    PDO $db,
    int $id,
    int $userId
): bool {
    $delete = $db->prepare("
        DELETE FROM orders
        WHERE id = ? AND customer_id = ?
        AND status = 'new'
    ");
    $delete->execute([$id, $userId]);
    return $delete->rowCount() === 1;
}
