<?php
function formatVisit(
    ?DateTimeImmutable $visit
): string {
    return $visit->format('j F');
}
