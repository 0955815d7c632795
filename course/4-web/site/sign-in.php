<?php
require __DIR__ . '/bootstrap.php';
if (isPost()) {
    $name = readText($_POST, 'name');
    $password = $_POST['password'] ?? '';
    if (is_string($password)
        && signIn($name, $password)) {
        redirectTo('/');
    }
    http_response_code(422);
    setFlash('Wrong name or password.');
}
showPage('Sign in', 'sign-in-form.php');
