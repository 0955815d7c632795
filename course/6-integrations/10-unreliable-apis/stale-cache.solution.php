<?php
function refreshRate(
    array $entry,
    int $now,
    callable $fetch,
): array {
    if ($now < $entry['expires']) {
        return $entry;
    }
    $rate = $fetch();
    if ($rate === null) {
        return $entry;
    }
    return [
        'rate' => $rate,
        'expires' => $now + 60,
    ];
}
