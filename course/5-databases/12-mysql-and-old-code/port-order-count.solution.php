<?php
require __DIR__ . '/db.php';

function countOrders(
    PDO $db,
    int $id,
    string $status
): int {
    $select = $db->prepare('
        SELECT COUNT(*) FROM orders
        WHERE customer_id = ?
        AND status = ?
    ');
    $select->execute([$id, $status]);
    return $select->fetchColumn();
}
