<?php
const LIMIT = 3;

function getWait(
    array $times,
    int $now,
): int {
    $minute = intdiv($now, 60);
    $recent = array_filter(
        $times,
        fn ($time) =>
            intdiv($time, 60) === $minute,
    );
    if (count($recent) < LIMIT) {
        return 0;
    }
    return 60 - $now % 60;
}
