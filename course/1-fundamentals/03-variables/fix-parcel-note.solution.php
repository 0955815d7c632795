<?php
echo "Hi ", $firstName, "\n";
echo "Locker ", $locker, "\n";
