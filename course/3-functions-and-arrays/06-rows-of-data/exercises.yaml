- slug: find-the-seat
  format: choice
  title: Row, then seat
  prompt: What does this script print?
  code: |
    <?php
    $seats = [
        ['Ana', 'Bo', 'Cem'],
        ['Dev', 'Eli', 'Fay'],
    ];
    echo $seats[1][0], " ", count($seats);
  options:
    - { output: Dev 2, correct: true }
    - { output: Bo 2, feedback: 'The first index picks the row, and the second picks within it.' }
    - { output: Dev 6, feedback: '`count()` counts only the outer array, whose elements are whole rows.' }
    - { output: Ana 3, feedback: 'Row 1 is the second row, and `count($seats)` counts rows.' }
  hint: Work out `$seats[1]` on its own first.
  explanation: '`$seats[1]` is the second row, and its element 0 is Dev. The outer array holds two rows.'

- slug: build-a-look-up
  format: blank
  title: Build a look-up table
  prompt: Look up a city by its airport code.
  code: |
    <?php
    $rows = [
        ['code' => 'LIM', 'city' => 'Lima'],
        ['code' => 'OSL', 'city' => 'Oslo'],
    ];
    $cities = ___(
        $rows, ___, ___
    );
    echo $cities['OSL'];
  blanks: [[array_column], ["'city'"], ["'code'"]]
  wrongChips: [range, "'OSL'", "'Oslo'"]
  output: Oslo
  hint: One field supplies the values and another the keys. Which of those is the optional extra?
  explanation: The second argument of `array_column()` names the values, and the third names the keys.

- slug: fix-restock
  format: fix
  title: The delivery that got lost
  prompt: |
    Make the delivery show in the stock.

    `addStock($rows, $amount)` should return the same rows, in the same order, with `$amount` added to the `'stock'` field of each. Other fields stay as they are.
  cases:
    - { name: One product, call: "$rows = addStock([['stock' => 2]], 10);\necho $rows[0]['stock'];", output: '12' }
    - { name: Every row changes, call: "[$first, $second] = addStock([\n    ['stock' => 0], ['stock' => 7],\n], 5);\necho $first['stock'], ' ';\necho $second['stock'];", output: 5 12 }
    - { name: Other fields are kept, call: "[$row] = addStock([\n    ['name' => 'Ink', 'stock' => 1],\n], 3);\necho $row['name'], ' ', $row['stock'];", output: Ink 4 }
    - { name: No rows, call: 'echo count(addStock([], 5));', output: '0' }
  hint: Which variable does the loop change, and which one is returned?
  explanation: '`$row` is a copy that is replaced on the next round. Taking the index and writing to `$rows[$index][''stock'']` changes the array that is returned.'

- slug: total-a-timesheet
  format: write
  title: Two totals at once
  prompt: |
    Total the hours and pay on a timesheet.

    Each row of `$shifts` has the ints `'hours'` and `'rate'` (pay per hour). `sumShifts($shifts)` returns a list of two numbers: the total hours, then the total pay. With no shifts, return `[0, 0]`.
  cases:
    - { name: Two rates, call: "[$hours, $pay] = sumShifts([\n    ['hours' => 8, 'rate' => 15],\n    ['hours' => 4, 'rate' => 20],\n]);\necho \"$hours h, $pay\";", output: '12 h, 200' }
    - { name: Fields in another order, call: "[$hours, $pay] = sumShifts([\n    ['rate' => 18, 'hours' => 5],\n]);\necho \"$hours h, $pay\";", output: '5 h, 90' }
    - { name: A week off, call: "[$hours, $pay] = sumShifts([]);\necho \"$hours h, $pay\";", output: '0 h, 0' }
  hint: Keep two running totals. Each shift has its own rate, so multiply inside the loop.
  explanation: One loop builds both totals. Returning `[$hours, $pay]` lets the caller unpack them in a single line.

- slug: group-by-table
  format: write
  title: The seating plan
  prompt: |
    Group wedding guests by table.

    Each row of `$guests` has a `'name'` and a `'table'` number. `groupGuests($guests)` returns an array with each table number as a key, and a list of the names at that table as its value. Keep the names in their original order.
  cases:
    - { name: Two tables, call: "$plan = groupGuests([\n    ['name' => 'Uma', 'table' => 2],\n    ['name' => 'Leo', 'table' => 5],\n    ['name' => 'Ida', 'table' => 2],\n]);\necho $plan[5][0], \"\\n\";\nprint_r($plan[2]);", output: "Leo\nArray\n(\n    [0] => Uma\n    [1] => Ida\n)" }
    - { name: Two guests with one name, call: "$plan = groupGuests([\n    ['name' => 'Sam', 'table' => 1],\n    ['name' => 'Sam', 'table' => 1],\n]);\necho count($plan), ' ';\necho count($plan[1]);", output: 1 2 }
    - { name: No guests, call: 'echo count(groupGuests([]));', output: '0' }
  hint: The table number is a key. What you keep under it has to grow with each guest.
  explanation: '`$plan[$table][] = $name;` appends to that table''s list, and creates the list if this is its first guest.'
