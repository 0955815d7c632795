<?php
$body = file_get_contents('php://input');
$input = json_decode($body, true);
$stars = $input['stars'] ?? null;

if (in_array($stars, range(1, 5), true)) {
    http_response_code(201);
    $reply = ['stars' => $stars];
} else {
    http_response_code(422);
    $reply = ['error' => 'Give 1 to 5'];
}
header('Content-Type: application/json');
echo json_encode($reply);
