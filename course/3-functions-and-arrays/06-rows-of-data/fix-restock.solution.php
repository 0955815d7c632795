<?php
function addStock(
    array $rows,
    int $amount
): array {
    foreach ($rows as $index => $row) {
        $rows[$index]['stock'] += $amount;
    }
    return $rows;
}
