<?php
const API = 'https://api.trunkline.test';

function setPrice(
    int $id,
    int $pence,
): ?int {
    $token = getenv('BOOKS_TOKEN');
    $curl = curl_init(API . "/books/$id");
    curl_setopt_array($curl, [
        CURLOPT_RETURNTRANSFER => true,
        CURLOPT_TIMEOUT => 3,
        CURLOPT_HTTPHEADER => [
            'Content-Type: application/json',
        ],
    ]);
}
