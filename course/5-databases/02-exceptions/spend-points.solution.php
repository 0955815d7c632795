<?php
function spendPoints(
    int $balance,
    int $cost
): int {
    if ($cost > $balance) {
        $shortfall = $cost - $balance;
        throw new RuntimeException(
            "Short by $shortfall"
        );
    }
    return $balance - $cost;
}
