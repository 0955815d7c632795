<?php
require __DIR__ . '/client.php';

function sumPrices(string $url): ?int
{
    $total = 0;
    while ($url !== null) {
        $reply = fetchJson($url);
        if ($reply['status'] !== 200) {
            return null;
        }
        $page = $reply['data'];
        foreach ($page['data'] as $book) {
            $total += $book['price'];
        }
        $url = $page['next'];
    }
    return $total;
}
