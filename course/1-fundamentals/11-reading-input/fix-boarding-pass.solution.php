<?php
$city = trim(fgets(STDIN));
$gate = (int) fgets(STDIN);
echo "$city: gate $gate\n";
