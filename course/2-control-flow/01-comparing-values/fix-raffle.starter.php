<?php
const WINNER = 58;
$ticket = trim(fgets(STDIN));
var_dump($ticket === WINNER);
