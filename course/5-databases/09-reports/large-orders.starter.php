<?php
require __DIR__ . '/db.php';

function findLargeOrders(
    PDO $db,
    int $minimum
): array {
    // Prepare $select; bind $minimum.

    $select->execute();
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
