<?php
class Length
{
    public function __construct(
        private int $seconds,
    ) {}

    public function toString()
    {
        printf(
            '%d:%02d',
            intdiv($this->seconds, 60),
            $this->seconds % 60,
        );
    }
}
