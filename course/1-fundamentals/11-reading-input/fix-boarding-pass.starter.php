<?php
$gate = (int) fgets(STDIN);
$city = fgets(STDIN);
echo "$city: gate $gate\n";
