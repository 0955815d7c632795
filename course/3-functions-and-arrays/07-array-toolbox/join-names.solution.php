<?php
function joinNames(array $names): string
{
    if (count($names) < 2) {
        return implode('', $names);
    }
    $others = array_slice($names, 0, -1);
    return implode(', ', $others)
        . ' and ' . array_last($names);
}
