<?php
$total = $price + POSTAGE;
echo "Postage: " . POSTAGE . "\n";
echo "Total: $total\n";
