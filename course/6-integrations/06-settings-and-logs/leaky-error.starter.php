<?php
function getSmsKey(): string
{
    return 'live-41b';
}

function hideKey(string $message): string
{
    return $message;
}
