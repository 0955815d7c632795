<?php
function getDueDate(
    string $start,
    int $days
): string {
    // Use a DateTimeImmutable.

}
