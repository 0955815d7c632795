<?php
$first = mb_substr($town, 0, 1);
$rest = mb_substr($town, 1);
echo mb_strtoupper($first);
echo mb_strtolower($rest), "\n";
