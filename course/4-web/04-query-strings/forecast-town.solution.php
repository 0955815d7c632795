<?php
$value = $_GET['town'] ?? '';
$town = '';
if (is_string($value)) {
    $town = trim($value);
}
if ($town === '') {
    $town = 'Leeds';
}
echo 'Weather in ';
echo htmlspecialchars($town);
