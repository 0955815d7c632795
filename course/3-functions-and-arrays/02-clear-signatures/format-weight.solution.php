<?php
function formatWeight(
    float $amount,
    string $unit = "kg",
    int $decimals = 1
): string {
    return number_format($amount, $decimals)
        . " $unit";
}
