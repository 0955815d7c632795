<?php
function groupGuests(
    array $guests
): array {
    $plan = [];
    foreach ($guests as $guest) {
        $table = $guest['table'];
        $plan[$table][] = $guest['name'];
    }
    return $plan;
}
