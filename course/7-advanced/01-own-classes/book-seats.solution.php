<?php
class Workshop
{
    public function __construct(
        private int $seats,
    ) {}

    public function bookSeats(int $n): bool
    {
        if ($n < 1 || $n > $this->seats) {
            return false;
        }
        $this->seats -= $n;
        return true;
    }

    public function countFree(): int
    {
        return $this->seats;
    }
}
