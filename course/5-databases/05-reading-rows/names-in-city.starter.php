<?php
require __DIR__ . '/db.php';

function findNames(
    PDO $db,
    string $city
): array {
    // Prepare, execute and fetch.

}
