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
    $hash = $hashes[$name] ?? '';
    if (password_verify($password, $hash)) {
        session_regenerate_id(true);
        unset($_SESSION['token']);
        $_SESSION['user'] = $name;
        redirectTo('/');
    }
    http_response_code(422);
    echo ERROR;
}

if (isset($_SESSION['user'])) {
    echo 'Hello, ';
    exit(escapeHtml($_SESSION['user']));
}
require __DIR__ . '/form.php';
