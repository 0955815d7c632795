<?php
function isValidSeat(string $seat): bool
{
    $pattern = '/\d+[A-F]/';
    return preg_match($pattern, $seat) === 1;
}
