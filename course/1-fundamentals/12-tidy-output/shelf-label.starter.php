<?php
$number = (int) fgets(STDIN);
$name = trim(fgets(STDIN));
$cents = (int) fgets(STDIN);

