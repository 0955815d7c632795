<?php
function findWinner(
    array $scores
): ?string {
    $winner = null;
    $highest = -1;
    foreach ($scores as $name => $score) {
        if ($score > $highest) {
            $winner = $name;
            $highest = $score;
        }
    }
    return $winner;
}
