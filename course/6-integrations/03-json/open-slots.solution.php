<?php
function encodeSlots(
    string $doctor,
    array $hours,
): string {
    $late = array_filter(
        $hours,
        fn ($hour) => $hour >= 12,
    );
    return json_encode([
        'doctor' => $doctor,
        'hours' => array_values($late),
    ]);
}
