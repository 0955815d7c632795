<?php
if (empty($typed)) {
    echo "No code\n";
} elseif ($typed == "0420") {
    echo "Open\n";
} else {
    echo "Wrong\n";
}
