<?php
require __DIR__ . '/db.php';

function printReviews(
    PDO $db,
    int $productId
): void {
    $select = $db->prepare('
        SELECT c.name, r.stars
        FROM reviews r
        JOIN customers c
            ON c.id = r.customer_id
        WHERE r.product_id = ?
        ORDER BY c.name
    ');
    $select->execute([$productId]);

    foreach ($select as $row) {
        echo $row['name'], ': ';
        echo $row['stars'], "\n";
    }
}
