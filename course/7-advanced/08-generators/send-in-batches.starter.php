<?php
function makeBatches(
    iterable $items,
    int $size,
): Generator {
    $batch = [];

}
