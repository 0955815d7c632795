<?php
function sumShifts(array $shifts): array
{
    $hours = 0;
    $pay = 0;
    foreach ($shifts as $shift) {
        $hours += $shift['hours'];
        $pay += $shift['hours']
            * $shift['rate'];
    }
    return [$hours, $pay];
}
