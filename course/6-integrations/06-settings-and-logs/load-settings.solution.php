<?php
const NO_HOST = 'MAIL_HOST is not set';

$host = getenv('MAIL_HOST');
$retries = getenv('MAIL_RETRIES');
$live = getenv('MAIL_LIVE');

if ($host === false || $host === '') {
    exit(NO_HOST);
}
if ($retries === false) {
    $retries = 3;
}
$isLive = filter_var(
    $live,
    FILTER_VALIDATE_BOOL,
);
$mode = $isLive ? 'live' : 'test';
echo "$host $retries $mode\n";
