<?php
require __DIR__ . '/json.php';
$db = new PDO('sqlite:payments.db');

function sendResult(
    int $status,
    string $result,
): never {
    $reply = ['result' => $result];
    sendJson($status, $reply);
}

if ($_SERVER['REQUEST_URI'] === '/total') {
    $total = (int) $db->query(
        'SELECT SUM(cents) FROM payments',
    )->fetchColumn();
    sendJson(200, ['total' => $total]);
}

$secret = (string) getenv('HOOK_SECRET');
if ($secret === '') {
    sendError(500, 'No secret is set');
}
$now = (int) (getenv('NOW') ?: time());
$time = $_SERVER['HTTP_X_TIMESTAMP'] ?? '';
$sent = $_SERVER['HTTP_X_SIGNATURE'] ?? '';

// Check the signature, time and body.
// Then store the payment, once.

sendResult(200, 'accepted');
