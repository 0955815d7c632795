<?php
str_replace(" ", "", $card);
$ending = substr($card, 4);
echo "Ends in $ending\n";
