<?php
$length = mb_strlen($name);
if ($length >= 3 && $length <= 8
    && $name !== "admin") {
    echo "Allowed\n";
} else {
    echo "Refused\n";
}
