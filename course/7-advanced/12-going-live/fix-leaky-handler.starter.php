<?php
const APOLOGY = 'Sorry, please try later.';

function showFailure(Throwable $error): void
{
    echo $error->getMessage();
}
set_exception_handler(showFailure(...));

require __DIR__ . '/pages.php';
