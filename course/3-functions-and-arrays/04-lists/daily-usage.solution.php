<?php
function getUsage(array $readings): array
{
    $usage = [];
    $count = count($readings);
    for ($i = 1; $i < $count; $i++) {
        $usage[] = $readings[$i]
            - $readings[$i - 1];
    }
    return $usage;
}
