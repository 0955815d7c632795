<?php
function getRecentAverage(
    array $scores
): float {
    if ($scores === []) {
        return 0;
    }
    $recent = array_slice($scores, -3);
    $total = array_sum($recent);
    return $total / count($recent);
}
