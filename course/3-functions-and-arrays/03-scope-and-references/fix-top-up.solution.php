<?php
function addCredit(
    int &$balance,
    int $amount
): void {
    $total = $balance + $amount;
    $balance = min(100, $total);
}
