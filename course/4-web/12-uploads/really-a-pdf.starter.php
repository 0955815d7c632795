<?php
require __DIR__ . '/helpers.php';
const MAX_BYTES = 20;

function isValidPdf(array $file): bool
{
    $type = $file['type'];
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
