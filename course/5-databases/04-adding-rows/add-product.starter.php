<?php
require __DIR__ . '/db.php';

function addPen(
    PDO $db,
    string $name,
    int $price
): int {
    // Insert the row; return its id.

}
