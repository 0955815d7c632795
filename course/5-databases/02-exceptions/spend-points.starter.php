<?php
function spendPoints(
    int $balance,
    int $cost
): int {
    // Throw, or return what is left.

}
