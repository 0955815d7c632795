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

