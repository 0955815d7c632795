<?php
$stops = [
    'Docks', 'Market', 'Museum',
    'Park', 'Zoo',
];
$page = $_GET['page'] ?? 1;

$page = max(1, (int) $page);
$start = ($page - 1) * 2;
$shown = array_slice($stops, $start, 2);
if ($shown === []) {
    http_response_code(404);
    exit('No such page');
}
echo "Page $page: ";
echo implode(', ', $shown);
