<?php
foreach ($guests as $guest) {
    require __DIR__ . '/ticket.php';
}
