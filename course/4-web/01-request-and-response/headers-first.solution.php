<?php
header('Content-Type: text/plain');

$path = $_SERVER['REQUEST_URI'];
$text = 'Every hour';
if ($path !== '/times') {
    http_response_code(404);
    $text = 'Not found';
}
echo "ISLAND FERRY\n";
echo $text;
