<?php
enum State: string
{
    case Draft = 'draft';
    case Paid = 'paid';
    case Shipped = 'shipped';
}

class Refused extends RuntimeException {}

interface Discount
{
    // Returns the cents left to pay.
    public function applyTo(int $cents): int;
}

readonly class Percent implements Discount
{
    public function __construct(
        private int $n,
    ) {}

    public function applyTo(int $cents): int
    {
        // Take $this->n per cent off.
        return $cents;
    }
}

readonly class Off implements Discount
{
    public function __construct(
        private int $n,
    ) {}

    public function applyTo(int $cents): int
    {
        // Take $this->n cents off.
        return $cents;
    }
}

class Order
{
    public private(set) State $state
        = State::Draft;
    private int $sum = 0;
    /** @var list<Discount> */
    private array $discounts = [];

    public function runCommand(
        string $verb,
        int $n,
    ): void {
        // Throw Refused in the wrong state.
        // Otherwise carry out the command.
    }

    public function getTotal(): int
    {
        // Apply each discount in turn.
        return $this->sum;
    }
}

function readCommands(): Generator
{
    while (($line = fgets(STDIN)) !== false) {
        $words = explode(' ', trim($line));
        $n = (int) ($words[1] ?? 0);
        if ($words[0] !== '') {
            yield [$words[0], $n];
        }
    }
}

$order = new Order();
foreach (readCommands() as [$verb, $n]) {
    try {
        $order->runCommand($verb, $n);
    } catch (Refused $error) {
        echo $error->getMessage(), "\n";
    }
}
echo $order->state->value, ' ';
echo $order->getTotal(), "\n";
