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

if ($method !== 'DELETE') {
    header('Allow: DELETE');
    sendError(405, 'Method not allowed');
}
$delete->execute([$id]);
if ($delete->rowCount() === 0) {
    sendError(404, 'Not found');
}
http_response_code(204);
