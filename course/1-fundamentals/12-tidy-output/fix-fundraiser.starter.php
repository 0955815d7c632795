<?php
$card = (int) fgets(STDIN);
$cash = (int) fgets(STDIN);

$card = number_format($card / 100, 2);
$cash = number_format($cash / 100, 2);
$total = $card + $cash;
echo "Raised: $total\n";
