<?php
function rankTeams(array $rows): array
{
    usort($rows, fn($a, $b) =>
        $b['gold'] <=> $a['gold']
        ?: $a['team'] <=> $b['team']
    );
    return $rows;
}
