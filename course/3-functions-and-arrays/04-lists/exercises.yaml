- slug: read-an-index
  format: choice
  title: Who is at index 2?
  prompt: What does this script print?
  code: |
    <?php
    $queue = ["Omar", "Lena"];
    $queue[] = "Kofi";
    $queue[] = "Yuki";
    echo $queue[2], " ", count($queue);
  options:
    - { output: Kofi 4, correct: true }
    - { output: Lena 4, feedback: 'Indexes start at 0, so Lena is at index 1.' }
    - { output: Kofi 3, feedback: 'The last index is 3, but `count()` gives the number of elements.' }
    - { output: Yuki 3, feedback: Empty brackets add a new element each time. Yuki does not replace Kofi. }
  hint: Write out the whole list, and number it as PHP would.
  explanation: The list ends up as Omar, Lena, Kofi and Yuki. That is four elements, with indexes 0 to 3.

- slug: add-up-rainfall
  format: blank
  title: Add up the rain
  prompt: Complete the loop that totals the rainfall.
  code: |
    <?php
    $readings = [4, 0, 11];
    $total = 0;
    ___ ($readings ___ $reading) {
        $total += ___;
    }
    echo "$total mm";
  blanks: [[foreach], [as], [$reading]]
  wrongChips: [for, in, $readings]
  output: 15 mm
  hint: One variable holds the whole list. The other holds one element at a time.
  explanation: '`foreach ($readings as $reading)` copies each number into `$reading` in turn, ready to be added.'

- slug: fix-doubled-recipe
  format: fix
  title: Double the recipe
  prompt: |
    Keep every doubled amount.

    `doubleAmounts($amounts)` should return a list with each amount doubled, in the same order. At the moment only the last one comes back.
  cases:
    - { name: Three ingredients, call: "$grams = doubleAmounts([250, 100, 5]);\nforeach ($grams as $amount) {\n    echo $amount, \"\\n\";\n}", output: "500\n200\n10" }
    - { name: Equal amounts, call: 'echo count(doubleAmounts([80, 80]));', output: '2' }
    - { name: One ingredient, call: "$grams = doubleAmounts([30]);\necho $grams[0];", output: '60' }
    - { name: An empty list, call: 'echo count(doubleAmounts([]));', output: '0' }
  hint: Does line 7 add to the list, or make a whole new one?
  explanation: '`$doubled = [...]` replaces the whole array on each round. `$doubled[] = ...` keeps what is there and appends.'

- slug: count-active-days
  format: write
  title: Days on target
  prompt: |
    Count the days that met a step goal.

    `countActiveDays($steps, $goal)` takes a list of daily step counts. Return how many of them are at least `$goal`. For an empty list, return 0.
  cases:
    - { name: A mixed week, call: "$steps = [9200, 3100, 8400, 500];\necho countActiveDays($steps, 8000);", output: '2' }
    - { name: Exactly on the goal, call: "$steps = [5000, 4999];\necho countActiveDays($steps, 5000);", output: '1' }
    - { name: Every day, call: "$steps = [700, 900, 800];\necho countActiveDays($steps, 100);", output: '3' }
    - { name: No days yet, call: 'echo countActiveDays([], 8000);', output: '0' }
  hint: Set up a counter before the loop, and think about where the `return` belongs.
  explanation: The loop adds 1 for each day that reaches the goal. The `return` comes after the loop, or the function would stop at the first day.

- slug: daily-usage
  format: write
  title: Read the meter
  prompt: |
    Turn meter readings into daily usage.

    `getUsage($readings)` returns a list of the differences between each reading and the one before it. `[100, 112, 119]` gives `[12, 7]`. With fewer than two readings, return an empty list.
  cases:
    - { name: Three readings, call: 'print_r(getUsage([100, 112, 119]));', output: "Array\n(\n    [0] => 12\n    [1] => 7\n)" }
    - { name: A new meter, call: 'print_r(getUsage([0, 5, 5, 25]));', output: "Array\n(\n    [0] => 5\n    [1] => 0\n    [2] => 20\n)" }
    - { name: One reading, call: 'echo count(getUsage([640]));', output: '0' }
    - { name: No readings, call: 'echo count(getUsage([]));', output: '0' }
  hint: You need two neighbouring elements at once. Which kind of loop gives you an index to work with?
  explanation: A `for` loop that starts at index 1 can subtract `$readings[$i - 1]` from `$readings[$i]`. With fewer than two readings, it never runs.
