<?php
function getDepth(array $menu): int
{
    $maximum = 0;
    foreach ($menu as $item) {
        if (is_array($item)) {
            $depth = getDepth($item);
            $maximum = max($maximum, $depth);
        }
    }
    return $maximum + 1;
}
