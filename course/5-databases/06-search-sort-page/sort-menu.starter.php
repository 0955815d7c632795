<?php
require __DIR__ . '/db.php';

function listTopThree(
    PDO $db,
    string $sort
): array {
    // Choose the order; build the SQL.
    $sql = '';

    return $db->query($sql)->fetchAll(
        PDO::FETCH_COLUMN
    );
}
