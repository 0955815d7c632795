<?php
function renderCard(
    string $dish
): string {
    // Catch and return the output.
    return '';
}
