<?php
$days = 0;
$total = 0;
while ($total < $goal) {
    $days++;
    $total += $days;
}
echo "Days: $days\nTotal: $total\n";
