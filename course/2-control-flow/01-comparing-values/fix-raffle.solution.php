<?php
const WINNER = 58;
$ticket = (int) fgets(STDIN);
var_dump($ticket === WINNER);
