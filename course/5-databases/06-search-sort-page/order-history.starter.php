<?php
require __DIR__ . '/db.php';

function getPageIds(
    PDO $db,
    int $page,
    int $size
): array {
    // Prepare and execute $select.

    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
