<?php
$donation = (float) $amount;
$cents = (int) round($donation * 100);
var_dump($cents);
