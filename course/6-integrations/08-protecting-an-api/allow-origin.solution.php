<?php
require __DIR__ . '/json.php';
require __DIR__ . '/auth.php';
const ORIGINS = [
    'https://rex.example',
    'https://town.example',
];
$origin = $_SERVER['HTTP_ORIGIN'] ?? '';
$method = $_SERVER['REQUEST_METHOD'];
$allow = 'Access-Control-Allow';

header('Vary: Origin');
header("$allow-Headers: Authorization");
if (in_array($origin, ORIGINS, true)) {
    header("$allow-Origin: $origin");
}
if ($method === 'OPTIONS') {
    http_response_code(204);
    exit;
}

requireCaller(new PDO('sqlite:tokens.db'));
sendJson(200, ['seats' => 42]);
