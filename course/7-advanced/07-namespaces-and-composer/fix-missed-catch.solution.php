<?php
namespace App;

use JsonException;

function readTheme(string $json): string
{
    try {
        $settings = json_decode(
            $json,
            true,
            flags: JSON_THROW_ON_ERROR,
        );
        return $settings['theme'] ?? 'light';
    } catch (JsonException $error) {
        return 'light';
    }
}
