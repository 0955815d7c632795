<?php
function getMidpoint(
    float $low,
    float $high
): float {
    return ($low + $high) / 2;
}
