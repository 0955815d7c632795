<?php
$discount = round($cents * 15 / 100);
$discount = min($discount, 500);
echo "Save $discount\n";
echo "Pay ", $cents - $discount, "\n";
