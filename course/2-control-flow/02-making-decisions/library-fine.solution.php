<?php
$days = (int) fgets(STDIN);
$fine = max(0, $days - 21) * 20;

if ($fine === 0) {
    echo "On time\n";
} else {
    echo "Fine: $fine\n";
}
if ($fine >= 500) {
    echo "Blocked\n";
}
