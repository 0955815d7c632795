<?php
const DIRECTORY = '/var/avatars';
const EXTENSIONS = [
    'image/gif' => 'gif',
    'image/png' => 'png',
];

function saveAvatar(
    array $file
): ?string {
    $path = $file['tmp_name'];
    $type = mime_content_type($path);
    if (!isset(EXTENSIONS[$type])) {
        return null;
    }
    $name = bin2hex(random_bytes(8))
        . '.' . EXTENSIONS[$type];
    $isMoved = move_uploaded_file(
        $path,
        DIRECTORY . "/$name"
    );
    return $isMoved ? $name : null;
}

require __DIR__ . '/page.php';
