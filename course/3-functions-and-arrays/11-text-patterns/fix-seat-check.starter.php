<?php
function isValidSeat(string $seat): bool
{
    $regex = '/\d+[A-F]/';
    return preg_match($regex, $seat) === 1;
}
