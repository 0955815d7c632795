<?php
$days = (int) fgets(STDIN);
$bar = str_repeat("#", $days);
$bar = str_pad($bar, 10, ".");
printf("[%s] %d%%\n", $bar, $days * 10);
