<?php
$stops = [
    'Docks', 'Market', 'Museum',
    'Park', 'Zoo',
];
$page = $_GET['page'] ?? 1;

// Print that page of stops.
