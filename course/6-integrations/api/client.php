<?php
const API = 'https://api.trunkline.test';

// Returns status (0 if no reply came),
// data (null unless the body is JSON)
// and retryAfter (seconds, or 0).
function fetchJson(string $url): array
{
    $curl = curl_init($url);
    curl_setopt_array($curl, [
        CURLOPT_RETURNTRANSFER => true,
        CURLOPT_TIMEOUT => 1,
    ]);
    $body = (string) curl_exec($curl);
    $data = json_decode($body, true);
    return [
        'status' => curl_getinfo(
            $curl,
            CURLINFO_RESPONSE_CODE,
        ),
        'data' => $data,
        'retryAfter' => curl_getinfo(
            $curl,
            CURLINFO_RETRY_AFTER,
        ),
    ];
}
