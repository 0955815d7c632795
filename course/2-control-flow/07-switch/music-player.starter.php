<?php
// $button and $track are set.

echo "Track $track\n";
