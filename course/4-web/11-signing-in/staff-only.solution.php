<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
startSession();

if (!isset($_SESSION['user'])) {
    redirectTo('/sign-in.php');
}
if ($_SESSION['role'] !== 'staff') {
    http_response_code(403);
    exit('Staff only');
}
echo '<h1>Wages: £8400</h1>';
