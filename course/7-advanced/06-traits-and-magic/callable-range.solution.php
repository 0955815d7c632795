<?php
class Between
{
    public function __construct(
        private int $min,
        private int $max,
    ) {}

    public function __invoke(int $n): bool
    {
        return $n >= $this->min
            && $n <= $this->max;
    }
}
