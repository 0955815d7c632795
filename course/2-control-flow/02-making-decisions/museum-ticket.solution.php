<?php
if ($age < 5) {
    echo "Free\n";
} elseif ($age < 18) {
    echo "Child\n";
} else {
    echo "Adult\n";
}
