<?php
const NICKNAME_ERROR =
    'Use 2 to 8 characters.';
const EMAIL_ERROR = 'Check the email.';

function findErrors(
    string $nickname,
    string $email
): array {
    $errors = [];
    // Add the two checks.

    return $errors;
}

require __DIR__ . '/page.php';
