<?php
$cents = (int) $amount * 100;
var_dump($cents);
