<?php
const POSTAGE = 4;

$total = $price + $POSTAGE;
echo "Postage: POSTAGE\n";
echo "Total: $total\n";
