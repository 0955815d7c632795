<?php
$cost = $bikes * (5 + 3 * $hours);
echo "Cost: $cost\n";
