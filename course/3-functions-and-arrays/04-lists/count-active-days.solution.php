<?php
function countActiveDays(
    array $steps,
    int $goal
): int {
    $dayCount = 0;
    foreach ($steps as $stepCount) {
        if ($stepCount >= $goal) {
            $dayCount++;
        }
    }
    return $dayCount;
}
