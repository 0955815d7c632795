<?php
require __DIR__ . '/json.php';
$db = new PDO('sqlite:tools.db');
$method = $_SERVER['REQUEST_METHOD'];
$uri = $_SERVER['REQUEST_URI'];
$path = parse_url($uri, PHP_URL_PATH);

$pattern = '#^/tools/(\d+)$#';
if (!preg_match($pattern, $path, $parts)) {
    sendError(404, 'Not found');
}
$id = (int) $parts[1];
$delete = $db->prepare(
    'DELETE FROM tools WHERE id = ?',
);

