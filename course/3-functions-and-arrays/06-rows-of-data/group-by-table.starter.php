<?php
function groupGuests(
    array $guests
): array {

}
