<?php
function getMedian(array $prices): float
{
    sort($prices);
    $index = intdiv(count($prices), 2);
    $upper = $prices[$index];
    if (count($prices) % 2 === 1) {
        return $upper;
    }
    $lower = $prices[$index - 1];
    return ($lower + $upper) / 2;
}
