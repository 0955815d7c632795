<?php
echo "Hi ", $firstname, "\n";
echo "Locker ", locker, "\n";
