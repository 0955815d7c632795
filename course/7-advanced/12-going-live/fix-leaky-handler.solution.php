<?php
const APOLOGY = 'Sorry, please try later.';

function showFailure(Throwable $error): void
{
    error_log($error->getMessage());
    http_response_code(500);
    echo APOLOGY;
}
set_exception_handler(showFailure(...));

require __DIR__ . '/pages.php';
