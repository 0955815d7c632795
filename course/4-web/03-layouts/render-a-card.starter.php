<?php
function renderCard(
    string $dish
): string {
    // Catch and return the output.
    return '';
}

$dishes =
    require __DIR__ . '/dishes.php';
echo '<ul>';
foreach ($dishes as $dish) {
    $card = renderCard($dish);
    echo "<li>$card</li>";
}
echo '</ul>';
