<?php
$total = (float) $bag + (float) $box;
echo "$total kg\n";
