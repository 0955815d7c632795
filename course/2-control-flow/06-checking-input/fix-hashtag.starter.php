<?php
$offset = strpos($post, "#");
if ($offset) {
    echo "Tag at $offset\n";
} else {
    echo "No tag\n";
}
