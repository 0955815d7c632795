<?php
$metres = (float) fgets(STDIN);
$metreCents = (int) fgets(STDIN);
$cost = round($metres * $metreCents);
echo "$cost cents\n";
