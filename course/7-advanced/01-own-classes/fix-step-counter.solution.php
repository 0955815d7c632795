<?php
class StepCounter
{
    private int $total = 0;

    public function addSteps(int $n): void
    {
        $this->total += $n;
    }

    public function getTotal(): int
    {
        return $this->total;
    }
}
