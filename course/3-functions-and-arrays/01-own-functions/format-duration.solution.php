<?php
function formatDuration($minutes)
{
    if ($minutes < 60) {
        return "$minutes min";
    }
    $hours = intdiv($minutes, 60);
    $remainder = $minutes % 60;
    return "$hours h $remainder min";
}
