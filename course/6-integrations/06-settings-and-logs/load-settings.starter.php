<?php
const NO_HOST = 'MAIL_HOST is not set';

$host = getenv('MAIL_HOST');
$retries = getenv('MAIL_RETRIES');
$live = getenv('MAIL_LIVE');

