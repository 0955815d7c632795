<?php
require __DIR__ . '/insert.php';

$db = new PDO('sqlite::memory:');
// Create the vouchers table.

