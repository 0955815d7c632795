<?php
function readHumidity(string $json): ?int
{
    $data = json_decode($json, true);
    $value = $data['air']['humidity'] ?? null;
    if (!is_int($value)) {
        return null;
    }
    return $value >= 0 && $value <= 100
        ? $value
        : null;
}
