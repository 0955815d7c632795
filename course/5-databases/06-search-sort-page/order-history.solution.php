<?php
require __DIR__ . '/db.php';

function getPageIds(
    PDO $db,
    int $page,
    int $size
): array {
    $select = $db->prepare('
        SELECT id FROM orders
        ORDER BY id DESC
        LIMIT ? OFFSET ?
    ');
    $offset = ($page - 1) * $size;
    $select->execute([$size, $offset]);

    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
