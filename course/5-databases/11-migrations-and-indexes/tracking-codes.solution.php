<?php
require __DIR__ . '/db.php';

$db->exec('ALTER TABLE orders
    ADD COLUMN tracking TEXT');
$db->exec('
    CREATE UNIQUE INDEX orders_tracking
    ON orders (tracking)');
