<?php
class TooHeavy extends RuntimeException {}

function checkBag(int $kilos): void
{
    $over = $kilos - 23;
    if ($over > 0) {
        throw new TooHeavy("$over kg over");
    }
}
