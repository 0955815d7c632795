<?php
function checkRule(callable $isValid): bool
{
    // One easy score is not enough.
    return $isValid(5);
}
