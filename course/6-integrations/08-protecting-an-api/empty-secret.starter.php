<?php
require __DIR__ . '/json.php';
require __DIR__ . '/auth.php';

$secret = (string) getenv('API_TOKEN');
$token = readToken(); // '' if none

if (!hash_equals($secret, $token)) {
    sendError(403, 'Invalid token');
}
sendJson(200, ['knots' => 14]);
