<?php
require __DIR__ . '/db.php';

function printReviews(
    PDO $db,
    int $productId
): void {
    // Prepare and execute $select.

    foreach ($select as $row) {
        echo $row['name'], ': ';
        echo $row['stars'], "\n";
    }
}
