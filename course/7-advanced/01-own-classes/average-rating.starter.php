<?php
class Rating
{
    public function addStars(int $n): void
    {

    }

    public function getAverage(): ?float
    {

    }
}
