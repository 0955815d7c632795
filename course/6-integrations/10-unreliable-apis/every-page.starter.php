<?php
require __DIR__ . '/client.php';

function sumPrices(string $url): ?int
{
    $total = 0;

    return $total;
}
