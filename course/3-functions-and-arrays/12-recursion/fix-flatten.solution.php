<?php
function flattenItems(array $bag): array
{
    $items = [];
    foreach ($bag as $item) {
        if (is_array($item)) {
            $inner = flattenItems($item);
            $items = [...$items, ...$inner];
        } else {
            $items[] = $item;
        }
    }
    return $items;
}
