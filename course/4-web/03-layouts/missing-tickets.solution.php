<?php
$guests =
    require __DIR__ . '/guests.php';

foreach ($guests as $guest) {
    require __DIR__ . '/ticket.php';
}
