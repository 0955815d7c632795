<?php
$name ??= "Guest";
$seats ??= 2;
$noun = $seats === 1 ? "seat" : "seats";
echo "$name: $seats $noun\n";
