<?php
#[Attribute]
class Personal {}

#[Attribute]
class Indexed {}

function listPersonal(string $name): array
{
    $class = new ReflectionClass($name);
    $names = [];
    $fields = $class->getProperties();
    foreach ($fields as $field) {
        $found = $field
            ->getAttributes(Personal::class);
        if ($found !== []) {
            $names[] = $field->getName();
        }
    }
    return $names;
}
