<?php
$balance = 0;
$declines = 0;

while (($line = fgets(STDIN)) !== false) {
    $line = trim($line);
    $prefix = substr($line, 0, 4);
    $digits = substr($line, 4);

    if ($line === "stop") {
        break;
    }

    $isCommand = $prefix === "add "
        || $prefix === "pay ";
    if (!$isCommand
        || !ctype_digit($digits)) {
        echo "invalid\n";
        continue;
    }

    $amount = (int) $digits;
    if ($prefix === "add ") {
        $balance += $amount;
        $declines = 0;
    } elseif ($amount <= $balance) {
        $balance -= $amount;
        $declines = 0;
    } else {
        echo "declined\n";
        $declines++;
    }

    if ($declines === 3) {
        echo "locked\n";
        break;
    }
}

echo "Balance: $balance\n";
