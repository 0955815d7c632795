<?php
require __DIR__ . '/db.php';

function findLargeOrders(
    PDO $db,
    int $minimum
): array {
    $select = $db->prepare('
        SELECT order_id FROM order_items
        GROUP BY order_id
        HAVING SUM(quantity * price) >= ?
        ORDER BY order_id
    ');
    $select->bindValue(
        1, $minimum, PDO::PARAM_INT
    );

    $select->execute();
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
