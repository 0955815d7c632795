<?php
function sendJson(
    int $status,
    array $data,
): never {
    http_response_code($status);
    header(
        'Content-Type: application/json',
    );
    echo json_encode(
        $data,
        JSON_THROW_ON_ERROR,
    );
    exit;
}

function sendError(
    int $status,
    string $text,
): never {
    sendJson($status, [
        'error' => $text,
    ]);
}

function readJson(): array
{
    $body = file_get_contents(
        'php://input',
    );
    $data = json_decode($body, true);
    if (!is_array($data)) {
        sendError(400, 'Invalid JSON');
    }
    return $data;
}
