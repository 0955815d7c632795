<?php
function recordJump(int $length): int
{
    static $longest = 0;
    $longest = max($longest, $length);
    return $longest;
}
