<?php
const PRICES = [
    'bagel' => 120,
    'rye' => 380,
    'scone' => 210,
];

function getTotal(array $basket): int
{
    $total = 0;
    foreach ($basket as $name => $count) {
        $price = PRICES[$name] ?? 0;
        $total += $price * $count;
    }
    return $total;
}
