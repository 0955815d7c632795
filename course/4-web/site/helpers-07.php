<?php
function escapeHtml(
    string $text
): string {
    return htmlspecialchars($text);
}

// Prints $view inside the layout.
// The view reads its values from $data.
function showPage(
    string $title,
    string $view,
    array $data = []
): void {
    ob_start();
    require __DIR__ . "/$view";
    $content = ob_get_clean();
    require __DIR__ . '/layout.php';
}

// Returns $input[$key] trimmed, or ''
// if it is missing or not a string.
function readText(
    array $input,
    string $key
): string {
    $value = $input[$key] ?? '';
    if (!is_string($value)) {
        return '';
    }
    return trim($value);
}

function isPost(): bool
{
    return $_SERVER['REQUEST_METHOD']
        === 'POST';
}

function redirectTo(string $path): void
{
    http_response_code(303);
    header("Location: $path");
    exit;
}
