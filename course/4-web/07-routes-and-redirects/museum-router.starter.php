<?php
const PAGES = [
    '/' => 'Museum of Maps',
    '/visit' => 'Entry is free',
];
const MOVED = [
    '/home' => '/',
    '/tickets' => '/visit',
];
$method = $_SERVER['REQUEST_METHOD'];
$uri = $_SERVER['REQUEST_URI'];

// Find the path and answer.
