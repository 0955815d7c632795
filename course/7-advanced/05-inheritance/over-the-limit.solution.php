<?php
class TooHeavy extends RuntimeException {}

function checkBag(int $kilos): void
{
    $excess = $kilos - 23;
    if ($excess > 0) {
        throw new TooHeavy("$excess kg over");
    }
}
