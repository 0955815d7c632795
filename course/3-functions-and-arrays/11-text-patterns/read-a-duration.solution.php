<?php
function findMinutes(string $text): ?int
{
    $regex = '/(\d+)h(\d{2})/';
    if (!preg_match($regex, $text, $parts)) {
        return null;
    }
    $hours = (int) $parts[1];
    return $hours * 60 + (int) $parts[2];
}
