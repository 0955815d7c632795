<?php
// A stand-in: prints and sends nothing.
// Addresses at down.example always fail.
function printMail(
    string $to,
    string $subject,
): void {
    $domain = '@down.example';
    if (str_contains($to, $domain)) {
        throw new RuntimeException(
            'Mail server is down',
        );
    }
    echo "$subject to $to\n";
}
