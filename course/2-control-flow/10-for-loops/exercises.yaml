- slug: bus-times
  format: choice
  title: Every twenty minutes
  prompt: What does this print?
  code: |
    <?php
    for ($i = 0; $i < 60; $i += 20) {
        echo "[$i]";
    }
  options:
    - { output: '[0][20][40]', correct: true }
    - { output: '[0][20][40][60]', feedback: '`60 < 60` is false, so there is no round for 60.' }
    - { output: '[20][40][60]', feedback: 'The step runs after each round, so the first round sees 0.' }
  hint: 'The order is: start, condition, body, step, condition again.'
  explanation: The body runs for 0, 20 and 40. The step then makes 60, which fails the condition.

- slug: spell-backwards
  format: blank
  title: Spell it backwards
  prompt: Walk from the last letter to the first.
  code: |
    <?php
    $word = "stop";
    for ($i = ___; $i ___ 0; $i--) {
        echo $word[___];
    }
  blanks: [['3'], ['>='], [$i]]
  wrongChips: ['2', '>', '<']
  output: pots
  hint: Write the offset under each letter. Both ends need a round.
  explanation: Four letters have the offsets 0 to 3. The loop starts at 3, and `>=` lets it reach 0.

- slug: fix-attendance
  format: fix
  title: A day goes missing
  prompt: |
    Count every day that a pupil was present.

    The string `$marks` is set for you, with `P` for present and `A` for absent. It may be empty. Repair the `for` loop so that it prints the count, as in `Present: 4`, with no warnings.
  require: [{ any: [for], message: Keep the `for` loop. }]
  noWarnings: true
  cases:
    - { name: A usual week, given: '$marks = "PPAPP";', output: 'Present: 4' }
    - { name: Only the first day, given: '$marks = "PAA";', output: 'Present: 1' }
    - { name: Only the last day, given: '$marks = "AAAP";', output: 'Present: 1' }
    - { name: No marks yet, given: '$marks = "";', output: 'Present: 0' }
  hint: The loop is off by one at both ends.
  explanation: Offsets run from 0 to one less than the length, so the loop starts at 0 and compares with `<`.

- slug: times-table
  format: write
  title: A times table
  prompt: |
    Print a times table with a `for` loop.

    The ints `$table` and `$rows` are set for you. Print one line for each number from 1 to `$rows`. For the table of 7, with 3 rows:

    ```text
    1 x 7 = 7
    2 x 7 = 14
    3 x 7 = 21
    ```
  require: [{ any: [for], message: Use a `for` loop. }]
  cases:
    - { name: Three rows, given: $table = 7; $rows = 3;, output: "1 x 7 = 7\n2 x 7 = 14\n3 x 7 = 21" }
    - { name: A single row, given: $table = 12; $rows = 1;, output: 1 x 12 = 12 }
    - { name: The table of zero, given: $table = 0; $rows = 4;, output: "1 x 0 = 0\n2 x 0 = 0\n3 x 0 = 0\n4 x 0 = 0" }
  hint: The counter is the first number on each line. Do the multiplying outside the quotes.
  explanation: Starting at 1 and comparing with `<=` gives exactly `$rows` rounds.

- slug: mark-the-test
  format: write
  title: Mark the test
  prompt: |
    Mark a multiple-choice test with a `for` loop.

    `$key` holds the right letters and `$answers` holds a student's. Both are set for you, in capitals, and are the same length. Each letter is one question. Print how many the student got right, out of the total. For `ABCD` and `ABDD`:

    ```text
    3 of 4
    ```
  require: [{ any: [for], message: Use a `for` loop. }]
  cases:
    - { name: One slip, given: '$key = "ABCD"; $answers = "ABDD";', output: 3 of 4 }
    - { name: Only the ends, given: '$key = "CABBA"; $answers = "CDDDA";', output: 2 of 5 }
    - { name: In the wrong order, given: '$key = "AB"; $answers = "BA";', output: 0 of 2 }
    - { name: One question, given: '$key = "D"; $answers = "D";', output: 1 of 1 }
  hint: One counter can be an offset into two strings.
  explanation: Each round compares `$key[$i]` with `$answers[$i]`, and adds 1 to the score when they are identical.
