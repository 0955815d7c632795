<?php
$guests =
    require __DIR__ . '/guests.php';

foreach ($guests as $guest) {
    require_once __DIR__ . 'ticket.php';
}
