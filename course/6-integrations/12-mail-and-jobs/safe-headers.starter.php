<?php
function buildHeaders(
    string $email,
    string $subject,
): ?string {
    return "Reply-To: $email\r\n"
        . "Subject: $subject\r\n";
}
