<?php
const PAGES = [
    '/' => 'Museum of Maps',
    '/visit' => 'Entry is free',
];
const MOVED = [
    '/home' => '/',
    '/tickets' => '/visit',
];
$method = $_SERVER['REQUEST_METHOD'];
$uri = $_SERVER['REQUEST_URI'];

$path =
    parse_url($uri, PHP_URL_PATH) ?: '';
if (isset(MOVED[$path])) {
    http_response_code(301);
    header('Location: ' . MOVED[$path]);
} elseif (!isset(PAGES[$path])) {
    http_response_code(404);
} elseif ($method !== 'GET') {
    http_response_code(405);
    header('Allow: GET');
} else {
    echo PAGES[$path];
}
