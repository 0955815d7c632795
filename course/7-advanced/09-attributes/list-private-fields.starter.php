<?php
#[Attribute]
class Personal {}

#[Attribute]
class Indexed {}

function listPersonal(string $name): array
{
    $class = new ReflectionClass($name);
    $names = [];

    return $names;
}
