<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
require __DIR__ . '/csrf.php';
$hashes = require __DIR__ . '/users.php';
const ERROR = 'Wrong name or password.';
startSession();

$name = readText($_POST, 'name');
$password = $_POST['password'] ?? '';
if (isPost() && is_string($password)) {
    requireToken();
    // Sign the user in, or refuse.

}

if (isset($_SESSION['user'])) {
    echo 'Hello, ';
    exit(escapeHtml($_SESSION['user']));
}
require __DIR__ . '/form.php';
