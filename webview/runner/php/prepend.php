<?php
// Runs before every script, in its global scope. It must leave no variable and no live object.

require __DIR__ . '/http/functions.php';

if (is_file(__DIR__ . '/database.json')) {
    $database = json_decode(file_get_contents(__DIR__ . '/database.json'), true);
    // The semicolon makes empty SQL valid.
    new PDO("sqlite:/app/{$database['fileName']}")->exec("{$database['sql']}\n;");
    unset($database);
}

if (PHP_SAPI === 'cli') {
    function readline(?string $prompt = null): string|false
    {
        echo $prompt;
        $line = fgets(STDIN);
        return $line === false ? false : rtrim($line, "\r\n");
    }

    require __DIR__ . '/setup.php';
} else {
    require __DIR__ . '/webServer.php';
}
