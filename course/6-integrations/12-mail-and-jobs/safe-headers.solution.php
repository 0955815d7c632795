<?php
function buildHeaders(
    string $email,
    string $subject,
): ?string {
    $address = filter_var(
        $email,
        FILTER_VALIDATE_EMAIL,
    );
    if (
        $address === false
        || preg_match('/[\r\n]/', $subject)
    ) {
        return null;
    }
    return "Reply-To: $email\r\n"
        . "Subject: $subject\r\n";
}
