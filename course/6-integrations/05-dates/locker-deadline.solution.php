<?php
function formatDeadline(
    string $arrived,
    string $zoneName,
): string {
    $time = new DateTimeImmutable($arrived);
    $time = $time->modify('+48 hours');
    $zone = new DateTimeZone($zoneName);
    $time = $time->setTimezone($zone);
    return $time->format('j M H:i');
}
