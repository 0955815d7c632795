<?php
const NIGHT = 18;
const FEE = 5;

$total = $nights * NIGHT + FEE;
echo "Total: $total\n";
