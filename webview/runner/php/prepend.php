<?php
// Runs before every script, in its global scope. It must leave no variable and no live object.

require __DIR__ . '/http/functions.php';

if (PHP_SAPI === 'cli') {
    function readline(?string $prompt = null): string|false
    {
        echo $prompt;
        $line = fgets(STDIN);
        return $line === false ? false : rtrim($line, "\r\n");
    }
} else {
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

    // The WebAssembly SAPI sets these, which `php -S` does not, and leaves Basic credentials unparsed.
    unset($_SERVER['HTTPS'], $_SERVER['argv']);
    if (str_starts_with($_SERVER['HTTP_AUTHORIZATION'] ?? '', 'Basic ')) {
        [$_SERVER['PHP_AUTH_USER'], $_SERVER['PHP_AUTH_PW']] =
            explode(':', base64_decode(substr($_SERVER['HTTP_AUTHORIZATION'], strlen('Basic '))), 2) + ['', ''];
    }
}

if (is_file(__DIR__ . '/database.json')) {
    $database = json_decode(file_get_contents(__DIR__ . '/database.json'), true);
    new PDO("sqlite:/app/{$database['fileName']}")->exec("{$database['sql']}\n;");
    unset($database);
}

if (is_file(__DIR__ . '/setup.php')) {
    require __DIR__ . '/setup.php';
}
