<?php
$file = fopen('gifts.csv', 'r');
$total = 0;

// Read the header, then each row.

fclose($file);
echo "Total: $total\n";
