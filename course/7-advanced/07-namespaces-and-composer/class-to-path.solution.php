<?php
const PREFIX = 'Shop\\';

function findPath(string $class): ?string
{
    if (!str_starts_with($class, PREFIX)) {
        return null;
    }
    $name = substr($class, strlen(PREFIX));
    $name = str_replace('\\', '/', $name);
    return "src/$name.php";
}
