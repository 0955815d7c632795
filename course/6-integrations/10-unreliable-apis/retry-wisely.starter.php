<?php
require __DIR__ . '/fake.php';

function sendWithRetry(
    callable $send,
): int {
    $waitMs = 5;
    for ($try = 1; $try <= 3; $try++) {
        $status = $send();
        if ($status === 200 || $try === 3) {
            break;
        }
        usleep($waitMs * 1000);
        $waitMs *= 2;
    }
    return $status;
}
