<?php
function isValidSeat(string $seat): bool
{
    $pattern = '/^\d{1,2}[A-F]\z/';
    return preg_match($pattern, $seat) === 1;
}
