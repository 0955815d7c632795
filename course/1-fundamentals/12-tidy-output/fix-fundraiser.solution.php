<?php
$card = (int) fgets(STDIN);
$cash = (int) fgets(STDIN);

$cents = $card + $cash;
$total = number_format($cents / 100, 2);
echo "Raised: $total\n";
