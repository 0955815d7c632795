<?php
$arrival = ($start + $hours) % 24;
echo "Arrives at {$arrival}:00\n";
