<?php
require __DIR__ . '/db.php';

function addDelivery(
    PDO $db,
    array $items
): bool {
    $add = $db->prepare('UPDATE products
        SET stock = stock + ?
        WHERE name = ?');
    $db->beginTransaction();
    foreach ($items as $name => $count) {
        $add->execute([$count, $name]);
        if ($add->rowCount() === 0) {
            $db->rollBack();
            return false;
        }
    }
    $db->commit();
    return true;
}
