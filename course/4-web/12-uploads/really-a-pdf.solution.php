<?php
require __DIR__ . '/helpers.php';
const MAX_BYTES = 20;

function isValidPdf(array $file): bool
{
    $error = $file['error'] ?? null;
    if ($error !== UPLOAD_ERR_OK
        || $file['size'] > MAX_BYTES) {
        return false;
    }
    $path = $file['tmp_name'];
    $type = mime_content_type($path);
    return $type === 'application/pdf';
}

if (isPost()) {
    $file = $_FILES['file'] ?? [];
    if (isValidPdf($file)) {
        exit('Accepted');
    }
    http_response_code(422);
    echo 'Refused';
}
require __DIR__ . '/form.php';
