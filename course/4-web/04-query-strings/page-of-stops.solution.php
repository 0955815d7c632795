<?php
$stops = [
    'Docks', 'Market', 'Museum',
    'Park', 'Zoo',
];
$page = $_GET['page'] ?? 1;

$page = is_numeric($page)
    ? max(1, (int) $page)
    : 1;
if ($page > ceil(count($stops) / 2)) {
    http_response_code(404);
    exit('No such page');
}
$start = ($page - 1) * 2;
$shown = array_slice($stops, $start, 2);
echo "Page $page: ";
echo implode(', ', $shown);
