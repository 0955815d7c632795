<?php
class Rug
{
    public int $area;

    public function __construct(
        public int $width,
        public int $length,
    ) {
        $this->area = $width * $length;
    }
}
