<?php
require __DIR__ . '/db.php';

function findOtherIds(
    PDO $db,
    string $city
): array {
    // Write the query.
    $select = $db->prepare('

    ');
    $select->execute([$city]);
    return $select->fetchAll(
        PDO::FETCH_COLUMN
    );
}
