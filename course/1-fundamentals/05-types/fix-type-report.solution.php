<?php
$type = get_debug_type($reading);
echo "Type: $type\n";
