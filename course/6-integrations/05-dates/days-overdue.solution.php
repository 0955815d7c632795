<?php
function countDaysLate(
    string $due,
    string $now,
): int {
    $dueAt = new DateTimeImmutable($due);
    $nowAt = new DateTimeImmutable($now);
    if ($nowAt < $dueAt) {
        return 0;
    }
    return $dueAt->diff($nowAt)->days;
}
