<?php
function searchTitles(
    string $text,
): array {
    $api = 'https://api.trunkline.test';
}
