<?php
class Member implements JsonSerializable
{
    public function __construct(
        public int $id,
        public string $name,
        public string $hash,
    ) {}

    public function jsonSerialize(): mixed
    {
        return [
            'id' => $this->id,
            'name' => $this->name,
        ];
    }
}
