<?php
function countActiveDays(
    array $steps,
    int $goal
): int {

}
