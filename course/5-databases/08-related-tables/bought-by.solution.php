<?php
require __DIR__ . '/db.php';

function listBought(
    PDO $db,
    int $customerId
): array {
    $select = $db->prepare('
        SELECT p.name FROM orders o
        JOIN order_items i
            ON i.order_id = o.id
        JOIN products p
            ON p.id = i.product_id
        WHERE o.customer_id = ?
        ORDER BY p.name
    ');
    $select->execute([$customerId]);
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
