<?php
const BOOK = __DIR__ . '/visitors.txt';

function addVisitor(string $name): void
{
    file_put_contents(BOOK, "$name\n");
}

function listVisitors(): string
{
    return file_get_contents(BOOK);
}
