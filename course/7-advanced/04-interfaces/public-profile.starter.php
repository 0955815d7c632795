<?php
class Member
{
    public function __construct(
        public int $id,
        public string $name,
        public string $hash,
    ) {}
}
