<?php
header('Content-Type: text/plain');
$method = $_SERVER['REQUEST_METHOD'];
$path = $_SERVER['REQUEST_URI'];

if ($path !== '/ping') {
    http_response_code(404);
    echo 'Not found';
} elseif ($method !== 'GET') {
    http_response_code(405);
    echo 'GET only';
} else {
    echo 'pong';
}
