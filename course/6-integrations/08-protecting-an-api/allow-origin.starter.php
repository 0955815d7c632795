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
header("$allow-Origin: *");

requireCaller(new PDO('sqlite:tokens.db'));
sendJson(200, ['seats' => 42]);
