<?php
function renderCard(
    string $dish
): string {
    ob_start();
    require __DIR__ . '/card.php';
    return ob_get_clean();
}

$dishes =
    require __DIR__ . '/dishes.php';
echo '<ul>';
foreach ($dishes as $dish) {
    $card = renderCard($dish);
    echo "<li>$card</li>";
}
echo '</ul>';
