<?php
function refreshRate(
    array $entry,
    int $now,
    callable $fetch,
): array {
    if (isset($entry['rate'])) {
        return $entry;
    }
    $rate = $fetch();
    return [
        'rate' => $rate,
        'expires' => 60,
    ];
}
