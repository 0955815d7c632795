<?php
function findStock(
    string $text,
    string $code,
): ?int {
    libxml_use_internal_errors(true);
    $parts = simplexml_load_string($text);
    if ($parts === false) {
        return null;
    }
    foreach ($parts->part as $part) {
        $partCode = (string) $part['code'];
        if ($partCode === $code) {
            return (int) $part->stock;
        }
    }
    return null;
}
