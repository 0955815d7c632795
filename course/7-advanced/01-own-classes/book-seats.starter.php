<?php
class Workshop
{
    // Add the constructor here.

    public function bookSeats(int $n): bool
    {

    }

    public function countFree(): int
    {
        return $this->seats;
    }
}
