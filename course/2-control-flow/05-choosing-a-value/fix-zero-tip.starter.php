<?php
$tip = $percent ?: 10;
echo "Tip: $tip%\n";
