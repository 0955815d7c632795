<?php
$present = 0;
$length = strlen($marks);
for ($i = 1; $i <= $length; $i++) {
    if ($marks[$i] === "P") {
        $present++;
    }
}
echo "Present: $present\n";
