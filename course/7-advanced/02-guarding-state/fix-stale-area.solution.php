<?php
class Rug
{
    public int $area {
        get => $this->width * $this->length;
    }

    public function __construct(
        public int $width,
        public int $length,
    ) {}
}
