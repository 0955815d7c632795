<?php
class Coach
{
    public function __construct(
        public string $name,
    ) {}
}

function findCoach(string $team): ?Coach
{
    return match ($team) {
        'juniors' => new Coach('Amara'),
        'seniors' => new Coach('Piotr'),
        default => null,
    };
}

function getCoachName(string $team): string
{
    $coach = findCoach($team);
    return $coach->name ?? 'Nobody';
}
