<?php
const NICKNAME_ERROR =
    'Use 2 to 8 characters.';
const EMAIL_ERROR = 'Check the email.';

function findErrors(
    string $nickname,
    string $email
): array {
    $errors = [];
    $length = mb_strlen($nickname);
    if ($length < 2 || $length > 8) {
        $errors[] = NICKNAME_ERROR;
    }
    $valid = filter_var(
        $email,
        FILTER_VALIDATE_EMAIL
    );
    if ($email !== ''
        && $valid === false) {
        $errors[] = EMAIL_ERROR;
    }
    return $errors;
}

require __DIR__ . '/page.php';
