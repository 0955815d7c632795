<?php
$slug = mb_strtolower(trim($title));
$slug = str_replace(" ", "-", $slug);
echo "/$slug\n";
