<?php
require __DIR__ . '/clocks.php';

class Shop
{
    public function __construct(
        private Clock $clock,
    ) {}

    public function isOpen(): bool
    {
        $hour = $this->clock->getHour();
        return $hour >= 9 && $hour < 17;
    }
}
