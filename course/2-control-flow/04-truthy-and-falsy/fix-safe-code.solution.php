<?php
if ($typed === "") {
    echo "No code\n";
} elseif ($typed === "0420") {
    echo "Open\n";
} else {
    echo "Wrong\n";
}
