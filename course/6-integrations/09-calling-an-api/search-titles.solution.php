<?php
function searchTitles(
    string $text,
): array {
    $api = 'https://api.trunkline.test';
    $query = http_build_query(['q' => $text]);
    $context = stream_context_create([
        'http' => ['timeout' => 3],
    ]);
    $body = file_get_contents(
        "$api/books?$query",
        context: $context,
    );
    $books = json_decode($body, true)['data'];
    return array_column($books, 'title');
}
