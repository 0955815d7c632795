<?php
$loadKg = $crates * $crateKg + 80;
var_dump($loadKg <= 500);
