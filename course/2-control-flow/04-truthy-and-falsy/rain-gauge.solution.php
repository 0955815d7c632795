<?php
if ($rain === null) {
    echo "No reading\n";
} elseif ($rain === 0) {
    echo "Dry\n";
} else {
    echo "$rain mm\n";
}
