<?php
require __DIR__ . '/db.php';

function runTransaction(
    PDO $db,
    callable $work
): void {
    $db->beginTransaction();
    try {
        $work();
        $db->commit();
    } catch (Throwable $error) {
        $db->rollBack();
        throw $error;
    }
}
