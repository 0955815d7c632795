<?php
enum Stage
{
    case Todo;
    case Doing;
    case Done;

    public function getNext(): self
    {
        return match ($this) {
            self::Todo => self::Doing,
            self::Doing,
            self::Done => self::Done,
        };
    }
}
