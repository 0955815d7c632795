<?php
function readTitle(string $name): ?string
{
    $path = "recipes/$name.txt";
    if (
        !preg_match('/^[a-z]+\z/', $name)
        || !is_file($path)
    ) {
        return null;
    }
    $file = fopen($path, 'r');
    $title = trim(fgets($file));
    fclose($file);
    return $title;
}
