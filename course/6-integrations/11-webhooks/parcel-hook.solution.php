<?php
require __DIR__ . '/json.php';

$secret = (string) getenv('HOOK_SECRET');
if ($secret === '') {
    sendError(500, 'No secret is set');
}
$sent = $_SERVER['HTTP_X_SIGNATURE'] ?? '';

$body = file_get_contents('php://input');
$expected =
    hash_hmac('sha256', $body, $secret);
if (!hash_equals($expected, $sent)) {
    sendError(403, 'Bad signature');
}
$event = json_decode($body, true);
if ($event['type'] === 'delivered') {
    $parcel = $event['parcel'];
    sendJson(200, ['closed' => $parcel]);
}
http_response_code(204);
