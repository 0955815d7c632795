<?php
function countDaysLate(
    string $due,
    string $now,
): int {
    $dueAt = new DateTimeImmutable($due);
}
