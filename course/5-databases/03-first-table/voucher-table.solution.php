<?php
require __DIR__ . '/insert.php';

$db = new PDO('sqlite::memory:');
$db->exec('CREATE TABLE vouchers (
    code TEXT NOT NULL UNIQUE,
    percent INTEGER NOT NULL CHECK (
        percent >= 1 AND percent <= 50
    )
)');
