<?php
function countMatches(
    array $values,
    callable $test
): int {
    $matchCount = 0;
    foreach ($values as $value) {
        if ($test) {
            $matchCount++;
        }
    }
    return $matchCount;
}
