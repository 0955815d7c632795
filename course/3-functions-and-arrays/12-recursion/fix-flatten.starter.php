<?php
function flattenItems(array $bag): array
{
    $items = [];
    foreach ($bag as $item) {
        if (is_array($item)) {
            flattenItems($item);
        } else {
            $items[] = $item;
        }
    }
    return $items;
}
