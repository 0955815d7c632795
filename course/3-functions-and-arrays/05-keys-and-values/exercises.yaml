- slug: same-key-twice
  format: choice
  title: The same key twice
  prompt: What does this script print?
  code: |
    <?php
    $basket = ['fig' => 2, 'lime' => 1];
    $basket['fig'] = 5;
    echo count($basket), " ";
    echo $basket['fig'];
  options:
    - { output: 2 5, correct: true }
    - { output: 3 5, feedback: 'A key appears only once, so no new pair is added.' }
    - { output: 2 7, feedback: '`=` replaces the value. Adding to it would take `+=`.' }
    - { output: 6 5, feedback: '`count()` counts the pairs. It does not add up their values.' }
  hint: Is the key on line 3 new to the array?
  explanation: The key `'fig'` already exists, so its value is replaced by 5. The array still has two pairs.

- slug: list-dial-codes
  format: blank
  title: Dialling codes
  prompt: Remove Peru, then print each remaining pair.
  code: |
    <?php
    $codes = ['Peru' => 51, 'Ghana' => 233];
    ___($codes['Peru']);
    foreach ($codes as $name ___ $code) {
        echo "$name +$code\n";
    }
  blanks: [[unset], ['=>']]
  output: Ghana +233
  hint: The second blank is the symbol that always stands between a key and its value.
  explanation: '`unset()` removes the key and its value. With `$name => $code`, the loop receives both halves of each pair that is left.'

- slug: fix-vote-count
  format: fix
  title: One vote each?
  prompt: |
    Repair the vote count.

    `countVotes($votes)` takes a list of names. It should return an array with each name as a key and its number of votes as the value, without any warnings. At the moment nobody gets past 1.
  noWarnings: true
  cases:
    - { name: A clear winner, call: "$votes = ['Ife', 'Jan', 'Ife'];\necho countVotes($votes)['Ife'];", output: '2' }
    - { name: All agreed, call: "$votes = ['Sol', 'Sol', 'Sol'];\nprint_r(countVotes($votes));", output: "Array\n(\n    [Sol] => 3\n)" }
    - { name: A single vote, call: "print_r(countVotes(['Wen']));", output: "Array\n(\n    [Wen] => 1\n)" }
    - { name: No votes, call: 'echo count(countVotes([]));', output: '0' }
  hint: Which does PHP work out first, `??` or `+`?
  explanation: Without brackets, PHP reads the fallback as `0 + 1`, so an existing count is stored again unchanged. `($counts[$name] ?? 0) + 1` adds 1 in both cases.

- slug: price-a-basket
  format: write
  title: Price the basket
  prompt: |
    Add up a bakery order.

    `getTotal($basket)` takes an array of `name => quantity` and returns its total in cents, using the constant `PRICES`. A name that isn't in `PRICES` adds nothing, and must cause no warning.

    `['bagel' => 2, 'rye' => 1]` gives 620.
  noWarnings: true
  cases:
    - { name: Two products, call: "$basket = ['bagel' => 2, 'rye' => 1];\necho getTotal($basket);", output: '620' }
    - { name: Something not sold here, call: "$basket = ['jam' => 4, 'scone' => 3];\necho getTotal($basket);", output: '630' }
    - { name: A dozen, call: "echo getTotal(['bagel' => 12]);", output: '1440' }
    - { name: An empty basket, call: 'echo getTotal([]);', output: '0' }
  hint: A key from one array can look up a value in another.
  explanation: The loop takes each name and quantity from the basket. `PRICES[$name] ?? 0` finds the price, or 0 for an unknown name.

- slug: find-top-scorer
  format: write
  title: The top scorer
  prompt: |
    Find who has the highest score.

    `findWinner($scores)` takes an array of `name => points`, where points are 0 or more. Return the name with the most points. In a tie, the one that comes first wins. For an empty array, return `null`.
  cases:
    - { name: Three players, call: "echo findWinner([\n    'Ali' => 4, 'Bea' => 9, 'Cho' => 7,\n]);", output: Bea }
    - { name: A tie, call: "$scores = ['Raj' => 5, 'Eva' => 5];\necho findWinner($scores);", output: Raj }
    - { name: No points scored, call: "echo findWinner(['Noa' => 0]);", output: Noa }
    - { name: No players, call: 'var_dump(findWinner([]));', output: 'NULL' }
  hint: Remember two things as you loop. Choose their starting values so that even a score of 0 can lead.
  explanation: Keep the best score and its key together. Comparing with `>` leaves an earlier leader in place when there is a tie.
