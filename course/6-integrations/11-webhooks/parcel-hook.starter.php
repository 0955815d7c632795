<?php
require __DIR__ . '/json.php';

$secret = (string) getenv('HOOK_SECRET');
if ($secret === '') {
    sendError(500, 'No secret is set');
}
$sent = $_SERVER['HTTP_X_SIGNATURE'] ?? '';

