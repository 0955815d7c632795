<?php
function startSession(): void
{
    session_start([
        'use_strict_mode' => true,
        'cookie_httponly' => true,
        'cookie_secure' => true,
        'cookie_samesite' => 'Lax',
    ]);
}

function setFlash(string $message): void
{
    $_SESSION['flash'] = $message;
}

// Returns the message and removes it.
function takeFlash(): string
{
    $message = $_SESSION['flash'] ?? '';
    unset($_SESSION['flash']);
    return $message;
}
