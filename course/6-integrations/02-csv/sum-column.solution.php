<?php
$file = fopen('gifts.csv', 'r');
$total = 0;

$names = fgetcsv($file, escape: '');
while (
    $row = fgetcsv($file, escape: '')
) {
    if ($row === [null]) {
        continue;
    }
    $gift = array_combine($names, $row);
    $total += (int) $gift['pence'];
}

fclose($file);
echo "Total: $total\n";
