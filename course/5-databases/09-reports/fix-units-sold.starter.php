<?php
require __DIR__ . '/db.php';

function getUnitsOrdered(
    PDO $db,
    int $productId
): int {
    $select = $db->prepare('
        SELECT COUNT(quantity)
        FROM order_items
        WHERE product_id = ?
    ');
    $select->execute([$productId]);
    return $select->fetchColumn();
}
