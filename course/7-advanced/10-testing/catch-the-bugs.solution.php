<?php
function checkRule(callable $isValid): bool
{
    return !$isValid(-1)
        && $isValid(0)
        && $isValid(10)
        && !$isValid(11);
}
