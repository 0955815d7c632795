<?php
$input = $_POST;
$stars = $input['stars'] ?? null;

if (in_array($stars, range(1, 5), true)) {
    $reply = ['stars' => $stars];
} else {
    $reply = ['error' => 'Give 1 to 5'];
}
echo json_encode($reply);
