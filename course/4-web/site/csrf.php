<?php
function getToken(): string
{
    $_SESSION['token'] ??=
        bin2hex(random_bytes(32));
    return $_SESSION['token'];
}

function renderTokenField(): string
{
    return '<input type="hidden"'
        . ' name="token" value="'
        . getToken() . '">';
}

// Exits with 403 on a token mismatch.
function requireToken(): void
{
    $expected = getToken();
    $sent = readText($_POST, 'token');
    if (!hash_equals($expected, $sent)) {
        http_response_code(403);
        exit('Please reopen the form.');
    }
}
