<?php
#[Attribute]
class Personal {}

#[Attribute]
class Indexed {}

function listPersonal(string $name): array
{
    $class = new ReflectionClass($name);
    $names = [];
    foreach ($class->getProperties() as $field) {
        $found = $field
            ->getAttributes(Personal::class);
        if ($found !== []) {
            $names[] = $field->getName();
        }
    }
    return $names;
}
