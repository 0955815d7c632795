<?php
function findStock(
    string $text,
    string $code,
): ?int {
    $parts = simplexml_load_string($text);
    foreach ($parts->part as $part) {
        if ($part['code'] === $code) {
            return (int) $part->stock;
        }
    }
    return null;
}
