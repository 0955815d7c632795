<?php
require __DIR__ . '/json.php';
$db = new PDO('sqlite:tools.db');

if ($_SERVER['REQUEST_METHOD'] === 'GET') {
    $rows = $db
        ->query('SELECT name FROM tools')
        ->fetchAll();
    $names = array_column($rows, 'name');
    sendJson(200, $names);
}

$name = readJson()['name'] ?? null;
$insert = $db->prepare(
    'INSERT INTO tools (name) VALUES (?)',
);
// Validate, insert and reply.

