<?php
function isValidSeat(string $seat): bool
{
    $regex = '/^\d{1,2}[A-F]\z/';
    return preg_match($regex, $seat) === 1;
}
