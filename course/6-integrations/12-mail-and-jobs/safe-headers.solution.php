<?php
function buildHeaders(
    string $email,
    string $subject,
): ?string {
    $address = filter_var(
        $email,
        FILTER_VALIDATE_EMAIL,
    );
    $text = $email . $subject;
    if (
        $address === false
        || preg_match('/[\r\n]/', $text)
    ) {
        return null;
    }
    return "Reply-To: $email\r\n"
        . "Subject: $subject\r\n";
}
