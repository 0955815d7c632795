<?php
// Adds the functions and variables of `php -S` that the WebAssembly SAPI lacks.

function getallheaders(): array
{
    $headers = [];
    foreach ($_SERVER as $key => $value) {
        if (preg_match('/^(?|HTTP_(.+)|(CONTENT_TYPE|CONTENT_LENGTH))$/', $key, $match)) {
            $headers[ucwords(strtolower(strtr($match[1], '_', '-')), '-')] = $value;
        }
    }
    return $headers;
}

function apache_request_headers(): array
{
    return getallheaders();
}

unset($_SERVER['HTTPS'], $_SERVER['argv']);

$_ENV = json_decode(file_get_contents(__DIR__ . '/env.json'), true) + $_ENV;

if (str_starts_with($_SERVER['HTTP_AUTHORIZATION'] ?? '', 'Basic ')) {
    [$_SERVER['PHP_AUTH_USER'], $_SERVER['PHP_AUTH_PW']] =
        explode(':', base64_decode(substr($_SERVER['HTTP_AUTHORIZATION'], strlen('Basic '))), 2) + ['', ''];
}
