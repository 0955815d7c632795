<?php
$count = 0;
$sum = 0;
while (($line = fgets(STDIN)) !== false) {
    if (trim($line) !== "") {
        $count++;
        $sum += (int) $line;
    }
}
if ($count === 0) {
    exit("Not rated\n");
}
printf("%.1f stars\n", $sum / $count);
