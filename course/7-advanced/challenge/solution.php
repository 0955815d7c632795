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
        $left = $cents * (100 - $this->n);
        return max(0, intdiv($left, 100));
    }
}

readonly class Off implements Discount
{
    public function __construct(
        private int $n,
    ) {}

    public function applyTo(int $cents): int
    {
        return max(0, $cents - $this->n);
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
        $required = $verb === 'ship'
            ? State::Paid
            : State::Draft;
        if ($this->state !== $required) {
            $state = $this->state->value;
            throw new Refused(
                "cannot $verb: $state",
            );
        }
        match ($verb) {
            'item' => $this->sum += $n,
            'percent' => $this->discounts[]
                = new Percent($n),
            'off' => $this->discounts[]
                = new Off($n),
            'pay' => $this->state
                = State::Paid,
            'ship' => $this->state
                = State::Shipped,
        };
    }

    public function getTotal(): int
    {
        $cents = $this->sum;
        foreach ($this->discounts as $offer) {
            $cents = $offer->applyTo($cents);
        }
        return $cents;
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
