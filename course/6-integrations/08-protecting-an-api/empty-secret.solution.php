<?php
require __DIR__ . '/json.php';
require __DIR__ . '/auth.php';

$secret = (string) getenv('API_TOKEN');
$token = readToken(); // '' if none

if (
    $secret === ''
    || !hash_equals($secret, $token)
) {
    header('WWW-Authenticate: Bearer');
    sendError(401, 'Invalid token');
}
sendJson(200, ['knots' => 14]);
