<?php
require __DIR__ . '/clocks.php';

class Shop
{
    private SystemClock $clock;

    public function __construct()
    {
        $this->clock = new SystemClock();
    }

    public function isOpen(): bool
    {
        $hour = $this->clock->getHour();
        return $hour >= 9 && $hour < 17;
    }
}
