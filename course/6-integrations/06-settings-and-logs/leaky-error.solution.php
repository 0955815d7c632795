<?php
function getSmsKey(): string
{
    return getenv('SMS_KEY');
}

function hideKey(string $message): string
{
    return str_replace(
        getSmsKey(),
        '[hidden]',
        $message,
    );
}
