<?php
function isTrusted(
    string $body,
    int $time,
    string $sent,
    int $now,
): bool {
    $expected = hash_hmac(
        'sha256',
        "$time.$body",
        getenv('HOOK_SECRET'),
    );
    return hash_equals($expected, $sent)
        && abs($now - $time) <= 300;
}
