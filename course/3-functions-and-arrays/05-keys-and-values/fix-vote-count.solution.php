<?php
function countVotes(array $votes): array
{
    $counts = [];
    foreach ($votes as $name) {
        $counts[$name] =
            ($counts[$name] ?? 0) + 1;
    }
    return $counts;
}
