<?php
interface Postage
{
    public function getCents(
        int $grams,
    ): int;
}

class PerKilo implements Postage
{
    public function __construct(
        private int $price,
    ) {}

    public function getCents(
        int $grams,
    ): int {
        $kilos = (int) ceil($grams / 1000);
        return $kilos * $this->price;
    }
}
