<?php
function isTrusted(
    string $body,
    int $time,
    string $sent,
    int $now,
): bool {
    $expected = hash_hmac(
        'sha256',
        $body,
        getenv('HOOK_SECRET'),
    );
    return hash_equals($expected, $sent)
        && $now - $time < 300;
}
