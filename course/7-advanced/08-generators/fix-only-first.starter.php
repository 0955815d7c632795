<?php
function findErrors(iterable $log): iterable
{
    foreach ($log as $line) {
        if (str_starts_with($line, 'ERROR')) {
            return [$line];
        }
    }
    return [];
}
