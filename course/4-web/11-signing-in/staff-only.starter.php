<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
startSession();

echo '<h1>Wages: £8400</h1>';
