<?php
function encodeSlots(
    string $doctor,
    array $hours,
): string {
    $late = array_filter(
        $hours,
        fn ($hour) => $hour >= 12,
    );
    return '{"doctor":"' . $doctor
        . '","hours":'
        . json_encode($late) . '}';
}
