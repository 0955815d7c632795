<?php
namespace App;

use JsonException;

function readTheme(string $json): string
{
    try {
        $data = json_decode(
            $json,
            true,
            flags: JSON_THROW_ON_ERROR,
        );
        return $data['theme'] ?? 'light';
    } catch (JsonException $error) {
        return 'light';
    }
}
