<?php
// Returns the raw body of a signed,
// recent request. Refuses any other.
function readSignedBody(
    string $secret,
    int $now,
): string {
    if ($secret === '') {
        sendError(500, 'No secret is set');
    }
    $body = file_get_contents('php://input');
    $time = $_SERVER['HTTP_X_TIMESTAMP'] ?? '';
    $sent = $_SERVER['HTTP_X_SIGNATURE'] ?? '';
    $expected = hash_hmac(
        'sha256',
        "$time.$body",
        $secret,
    );
    if (!hash_equals($expected, $sent)) {
        sendError(403, 'Bad signature');
    }
    if (abs($now - (int) $time) > 300) {
        sendError(400, 'Expired');
    }
    return $body;
}
