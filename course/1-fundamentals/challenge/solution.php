<?php
$name = fgets(STDIN);
$bill = (int) fgets(STDIN);
$percent = (int) fgets(STDIN);
$people = (int) fgets(STDIN);

$name = mb_strtoupper(trim($name));

$exactTip = $bill * $percent / 100;
$total = $bill + (int) round($exactTip);
$share = intdiv($total, $people);
$centsLeft = $total % $people;

echo "$name\n";
printf("Total: %.2f\n", $total / 100);
printf("Each: %.2f\n", $share / 100);
printf("Cents left: %d\n", $centsLeft);
