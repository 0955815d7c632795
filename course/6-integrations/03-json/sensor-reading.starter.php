<?php
function readHumidity(string $json): ?int
{
    // Decode, then check the value.
}
