<?php
require __DIR__ . '/db.php';

function sumPrices(
    PDO $db,
    array $names
): int {
    if ($names === []) {
        return 0;
    }
    // Use one placeholder per name.

}
