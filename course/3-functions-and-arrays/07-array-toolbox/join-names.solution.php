<?php
function joinNames(array $names): string
{
    if (count($names) < 2) {
        return implode('', $names);
    }
    $length = count($names) - 1;
    $others = array_slice($names, 0, $length);
    return implode(', ', $others)
        . ' and ' . array_last($names);
}
