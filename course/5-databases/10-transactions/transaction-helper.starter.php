<?php
require __DIR__ . '/db.php';

function runTransaction(
    PDO $db,
    callable $work
): void {
    // Call $work() in a transaction.

}
