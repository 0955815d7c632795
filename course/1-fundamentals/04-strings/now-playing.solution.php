<?php
echo "\"$song\" by $artist\n";
