<?php
const REQUIRED = [
    'display_errors' => '0',
    'log_errors' => '1',
    'expose_php' => '0',
];

function findProblems(array $actual): array
{
    $names = [];
    foreach (REQUIRED as $name => $value) {
        $found = $actual[$name] ?? null;
        if ($found !== $value) {
            $names[] = $name;
        }
    }
    return $names;
}
