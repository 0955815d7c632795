<?php
$games = 0;
$goals = 0;
while (($line = fgets(STDIN)) !== false) {
    $games++;
    $goals += (int) $line;
}
echo "Games: $games, goals: $goals\n";
