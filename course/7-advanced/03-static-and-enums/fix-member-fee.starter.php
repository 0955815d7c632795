<?php
enum Pass: string
{
    case Member = 'member';
    case Guest = 'guest';
}

function getFee(string $text): ?int
{
    return match ($text) {
        Pass::Member => 4,
        Pass::Guest => 9,
        default => null,
    };
}
