<?php
function getDueDate(
    string $start,
    int $days
): string {
    $date = new DateTimeImmutable(
        $start
    );
    return $date
        ->modify("+$days days")
        ->format('j F Y');
}
