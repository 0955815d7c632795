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

$body = file_get_contents('php://input');
$expected = hash_hmac(
    'sha256',
    "$time.$body",
    $secret,
);
if (!hash_equals($expected, $sent)) {
    sendResult(403, 'bad_signature');
}
if (abs($now - (int) $time) > 300) {
    sendResult(400, 'expired');
}

$event = json_decode($body, true);
$id = $event['id'] ?? null;
$cents = $event['cents'] ?? null;
if (
    !is_string($id)
    || !is_int($cents)
    || $cents < 1
) {
    sendResult(422, 'bad_body');
}

$insert = $db->prepare(
    'INSERT INTO payments VALUES (?, ?)
     ON CONFLICT DO NOTHING',
);
$insert->execute([$id, $cents]);
if ($insert->rowCount() === 0) {
    sendResult(200, 'duplicate');
}
sendResult(200, 'accepted');
