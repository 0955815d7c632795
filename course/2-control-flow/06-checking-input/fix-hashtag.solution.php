<?php
$offset = strpos($post, "#");
if ($offset !== false) {
    echo "Tag at $offset\n";
} else {
    echo "No tag\n";
}
