<?php
echo "$product\n";
echo "Net {$grams}g\n";
