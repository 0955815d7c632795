<?php
require __DIR__ . '/helpers.php';
session_start();

echo '<h1>Wages: £8400</h1>';
