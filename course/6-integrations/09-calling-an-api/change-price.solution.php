<?php
const API = 'https://api.trunkline.test';

function setPrice(
    int $id,
    int $pence,
): ?int {
    $token = getenv('BOOKS_TOKEN');
    $json = json_encode(['price' => $pence]);
    $curl = curl_init(API . "/books/$id");
    curl_setopt_array($curl, [
        CURLOPT_RETURNTRANSFER => true,
        CURLOPT_TIMEOUT => 3,
        CURLOPT_HTTPHEADER => [
            'Content-Type: application/json',
            "Authorization: Bearer $token",
        ],
        CURLOPT_CUSTOMREQUEST => 'PATCH',
        CURLOPT_POSTFIELDS => $json,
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
    return $book['price'] ?? null;
}
