<?php
echo "Floor 1: Fossils\n"
echo "Floor 2: Maps\n";
ehco "Floor 3: Clocks\n";
