<?php
require __DIR__ . '/db.php';

function editReview(
    PDO $db,
    int $id,
    int $userId,
    string $body
): bool {
    $update = $db->prepare('
        UPDATE reviews SET body = ?
        WHERE id = ?
    ');
    $values = [$body, $id];
    $update->execute($values);
    return $update->rowCount() === 1;
}
