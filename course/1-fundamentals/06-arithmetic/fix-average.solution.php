<?php
$average = ($oral + $written) / 2;
echo "Average: $average\n";
