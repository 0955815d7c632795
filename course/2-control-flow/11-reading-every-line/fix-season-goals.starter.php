<?php
$games = 0;
$goals = 0;
while ($line = trim(fgets(STDIN))) {
    $games++;
    $goals = (int) $line;
}
echo "Games: $games, goals: $goals\n";
