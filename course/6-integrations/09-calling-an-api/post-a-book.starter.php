<?php
function postBook(
    string $path,
    array $book,
): array {
    $type = 'multipart/form-data';
    $content = http_build_query($book);
    $context = stream_context_create([
        'http' => [
            'header' =>
                "Content-Type: $type",
            'content' => $content,
            'timeout' => 3,
            'ignore_errors' => true,
        ],
    ]);
    $body = file_get_contents(
        "https://api.trunkline.test$path",
        context: $context,
    );
    return json_decode($body, true);
}
