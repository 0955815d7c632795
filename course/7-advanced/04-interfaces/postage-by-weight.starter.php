<?php
interface Postage
{
    public function getCents(
        int $grams,
    ): int;
}

