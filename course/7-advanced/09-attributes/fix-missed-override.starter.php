<?php
class Reader
{
    public function getLoanDays(): int
    {
        return 14;
    }

    public function getReceipt(): string
    {
        $days = $this->getLoanDays();
        return "Due in $days days";
    }
}

class Student extends Reader
{
    public function getLoanDay(): int
    {
        return 28;
    }
}
