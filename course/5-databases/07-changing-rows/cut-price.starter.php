<?php
require __DIR__ . '/db.php';

function cutPrices(
    PDO $db,
    string $category,
    int $cents
): int {
    // Update, then return the count.

}
