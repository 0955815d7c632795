<?php
const LIMIT = 3;

function getWait(
    array $times,
    int $now,
): int {
    // Count this minute's calls.
}
