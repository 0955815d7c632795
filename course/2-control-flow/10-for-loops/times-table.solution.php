<?php
for ($row = 1; $row <= $rows; $row++) {
    $product = $row * $table;
    echo "$row x $table = $product\n";
}
