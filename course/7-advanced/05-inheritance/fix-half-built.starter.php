<?php
class Book
{
    public string $title;

    public function __construct(
        string $title,
    ) {
        $this->title = trim($title);
    }
}

class Audiobook extends Book
{
    public function __construct(
        string $title,
        public int $minutes,
    ) {
    }
}
