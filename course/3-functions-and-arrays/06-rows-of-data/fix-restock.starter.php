<?php
function addStock(
    array $rows,
    int $amount
): array {
    foreach ($rows as $row) {
        $row['stock'] += $amount;
    }
    return $rows;
}
