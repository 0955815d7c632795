<?php
function applySteps(
    string $text,
    array $steps
): string {

}
