<?php
for ($home = 1; $home <= $teams; $home++) {
    for ($away = 1; $away <= $teams; $away++) {
        if ($home === $away) {
            continue;
        }
        echo "$home v $away\n";
    }
}
