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
