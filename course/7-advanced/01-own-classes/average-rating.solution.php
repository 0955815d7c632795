<?php
class Rating
{
    private array $stars = [];

    public function addStars(int $n): void
    {
        $this->stars[] = $n;
    }

    public function getAverage(): ?float
    {
        if ($this->stars === []) {
            return null;
        }
        return array_sum($this->stars)
            / count($this->stars);
    }
}
