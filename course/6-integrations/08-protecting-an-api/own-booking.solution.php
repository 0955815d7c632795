<?php
require __DIR__ . '/json.php';
require __DIR__ . '/auth.php';
$db = new PDO('sqlite:tokens.db');

$booking = [
    'client' => 'Kiosk',
    'tool' => 'Sander',
];
$token = readToken();
$select = $db->prepare(
    'SELECT client FROM tokens
     WHERE hash = ?',
);

$hash = hash('sha256', $token);
$select->execute([$hash]);
$client = $select->fetchColumn();
if ($client === false) {
    header('WWW-Authenticate: Bearer');
    sendError(401, 'Invalid token');
}
if ($client !== $booking['client']) {
    sendError(403, 'Not your booking');
}
sendJson(200, $booking);
