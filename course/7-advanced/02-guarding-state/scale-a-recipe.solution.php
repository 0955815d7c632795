<?php
readonly class Recipe
{
    public function __construct(
        public string $name,
        public int $servings,
        public int $grams,
    ) {}

    public function withServings(
        int $n,
    ): Recipe {
        return clone($this, [
            'servings' => $n,
            'grams' => intdiv(
                $this->grams * $n,
                $this->servings,
            ),
        ]);
    }
}
