<?php
function removeName(
    array $queue,
    string $name
): array {
    $remaining = array_filter(
        $queue,
        fn($entry) => $entry !== $name
    );
    return array_values($remaining);
}
