<?php
$hours = round($minutes / 60);
$rest = $minutes % 60;
echo "$hours h $rest min\n";
