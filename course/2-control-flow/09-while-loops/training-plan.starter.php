<?php
$days = 0;
$total = 0;

echo "Days: $days\nTotal: $total\n";
