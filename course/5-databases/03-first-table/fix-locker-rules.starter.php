<?php
require __DIR__ . '/insert.php';

$db = new PDO('sqlite::memory:');
$db->exec('CREATE TABLE lockers (
    id INTEGER PRIMARY KEY,
    member TEXT
)');
