<?php
function fetchTitle(int $id): ?string
{
    $api = 'https://api.trunkline.test';
    $curl = curl_init("$api/books/$id");
    curl_setopt_array($curl, [
        CURLOPT_TIMEOUT => 3,
        CURLOPT_RETURNTRANSFER => true,
    ]);
    $body = curl_exec($curl);
    $status = curl_getinfo(
        $curl,
        CURLINFO_RESPONSE_CODE,
    );
    if ($status !== 200) {
        return null;
    }
    $book = json_decode($body, true);
    return $book['title'] ?? null;
}
