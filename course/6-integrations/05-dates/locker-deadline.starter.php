<?php
function formatDeadline(
    string $arrived,
    string $zoneName,
): string {
    $time = new DateTimeImmutable($arrived);
    $time->modify('+48 hours');
    $zone = new DateTimeZone($zoneName);
    return $time->format('j M H:i');
}
