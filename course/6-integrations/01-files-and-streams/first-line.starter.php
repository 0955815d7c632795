<?php
function readTitle(string $name): ?string
{
    $path = "recipes/$name.txt";
    // Check the name, then the file.
}
