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
        WHERE id = ? AND customer_id = ?
    ');
    $values = [$body, $id, $userId];
    $update->execute($values);
    return $update->rowCount() === 1;
}
