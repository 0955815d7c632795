<?php
function findMinutes(string $text): ?int
{
    $pattern = '/(\d+)h(\d{2})/';
    if (!preg_match($pattern, $text, $parts)) {
        return null;
    }
    $hours = (int) $parts[1];
    return $hours * 60 + (int) $parts[2];
}
