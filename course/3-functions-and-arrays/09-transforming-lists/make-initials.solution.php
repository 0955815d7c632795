<?php
function getInitials(
    string $name
): string {
    $initials = array_map(
        fn($word) => mb_substr($word, 0, 1),
        explode(' ', mb_strtoupper($name))
    );
    return implode('', $initials);
}
