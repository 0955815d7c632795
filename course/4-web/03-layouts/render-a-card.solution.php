<?php
function renderCard(
    string $dish
): string {
    ob_start();
    require __DIR__ . '/card.php';
    return ob_get_clean();
}
