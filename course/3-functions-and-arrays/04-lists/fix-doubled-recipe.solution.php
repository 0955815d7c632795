<?php
function doubleAmounts(
    array $amounts
): array {
    $doubled = [];
    foreach ($amounts as $amount) {
        $doubled[] = $amount * 2;
    }
    return $doubled;
}
