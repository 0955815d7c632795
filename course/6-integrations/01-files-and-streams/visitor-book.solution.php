<?php
const BOOK = __DIR__ . '/visitors.txt';

function addVisitor(string $name): void
{
    file_put_contents(
        BOOK,
        "$name\n",
        FILE_APPEND | LOCK_EX,
    );
}

function listVisitors(): string
{
    if (!is_file(BOOK)) {
        return 'Nobody yet';
    }
    return file_get_contents(BOOK);
}
