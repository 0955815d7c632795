<?php
const DIRECTORY = '/var/avatars';
const EXTENSIONS = [
    'image/gif' => 'gif',
    'image/png' => 'png',
];

function saveAvatar(
    array $file
): ?string {
    // Check the type, name it, move it.
    return null;
}

require __DIR__ . '/page.php';
