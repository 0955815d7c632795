<?php
function checkTicket(
    string $ticket,
    string $drawn
): bool {
    $winners = explode(',', $drawn);
    return in_array($ticket, $winners, true);
}
