<?php
function fetchTitle(int $id): ?string
{
    $api = 'https://api.trunkline.test';
    $curl = curl_init("$api/books/$id");
    curl_setopt_array($curl, [
        CURLOPT_TIMEOUT => 3,
    ]);
    $body = curl_exec($curl);
    $book = json_decode($body, true);
    return $book['title'];
}
