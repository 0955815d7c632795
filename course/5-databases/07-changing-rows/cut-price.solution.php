<?php
require __DIR__ . '/db.php';

function cutPrices(
    PDO $db,
    string $category,
    int $cents
): int {
    $update = $db->prepare('
        UPDATE products
        SET price = price - ?
        WHERE category = ? AND price > ?
    ');
    $update->execute(
        [$cents, $category, $cents]
    );
    return $update->rowCount();
}
