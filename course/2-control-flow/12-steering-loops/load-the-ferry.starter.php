<?php
$load = 0;
while (($line = fgets(STDIN)) !== false) {
    $entry = trim($line);

}
echo "Load: $load\n";
