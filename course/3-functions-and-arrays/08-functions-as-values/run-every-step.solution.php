<?php
function applySteps(
    string $text,
    array $steps
): string {
    foreach ($steps as $step) {
        $text = $step($text);
    }
    return $text;
}
