<?php
$answer = trim(fgets(STDIN));

