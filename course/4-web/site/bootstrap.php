<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
require __DIR__ . '/csrf.php';
require __DIR__ . '/auth.php';

startSession();
if (isPost()) {
    requireToken();
}
