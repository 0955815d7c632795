<?php
class Between
{
    public function __construct(
        private int $min,
        private int $max,
    ) {}

}
