<?php
if (!str_ends_with($weight, "kg")) {
    exit("No unit\n");
}
$length = strlen($weight) - 2;
$kilos = substr($weight, 0, $length);
if (!is_numeric($kilos)) {
    exit("Bad number\n");
}
$grams = round((float) $kilos * 1000);
echo "$grams g\n";
