<?php
header('Content-Type: text/plain');
$method = $_SERVER['REQUEST_METHOD'];
$path = $_SERVER['REQUEST_URI'];

// Choose the status and the body.
