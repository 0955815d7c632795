<?php
require __DIR__ . '/db.php';

function exchangeItem(
    PDO $db,
    int $oldId,
    int $newId
): bool {
    $add = $db->prepare('UPDATE products
        SET stock = stock + ?
        WHERE id = ?');
    $db->beginTransaction();
    try {
        $add->execute([1, $oldId]);
        $add->execute([-1, $newId]);
        $db->commit();
        return true;
    } catch (PDOException) {
        $db->rollBack();
        return false;
    }
}
