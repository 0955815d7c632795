<?php
function getMidpoint(
    int $low,
    int $high
): int {
    return ($low + $high) / 2;
}
