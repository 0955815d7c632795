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
$name = is_string($name) ? trim($name) : '';
if ($name === '') {
    sendError(422, 'Bad name');
}
$insert->execute([$name]);
$id = (int) $db->lastInsertId();
header("Location: /tools/$id");
$tool = ['id' => $id, 'name' => $name];
sendJson(201, $tool);
