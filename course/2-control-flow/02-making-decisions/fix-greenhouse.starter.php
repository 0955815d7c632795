<?php
if ($mode = "off") {
    echo "Idle\n";
} elseif ($degrees > 28) {
    echo "Open\n";
} else {
    echo "Closed\n";
}
