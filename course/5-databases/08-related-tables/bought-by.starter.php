<?php
require __DIR__ . '/db.php';

function listBought(
    PDO $db,
    int $customerId
): array {
    $select = $db->prepare('

    ');
    $select->execute([$customerId]);
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
