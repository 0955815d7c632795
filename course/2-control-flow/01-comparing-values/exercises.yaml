- slug: on-the-limit
  format: choice
  title: Right on the limit
  prompt: What does this print?
  code: |
    <?php
    $speed = 50;
    var_dump($speed > 50);
    var_dump($speed <= 50);
  options:
    - { output: "bool(false)\nbool(true)", correct: true }
    - { output: "bool(true)\nbool(true)", feedback: '`>` leaves the boundary out. 50 is not more than 50.' }
    - { output: "bool(false)\nbool(false)", feedback: '`<=` means less than **or equal to**, so 50 counts.' }
  hint: Only one of the two operators includes the boundary.
  explanation: 50 is not greater than 50, but it is equal to it, and that is enough for `<=`.

- slug: voting-age
  format: blank
  title: Old enough to vote
  prompt: |
    Complete the two comparisons.

    A voter must be at least 18. A visitor is anyone whose town is not Porto.
  code: |
    <?php
    $age = 18;
    $town = "Braga";
    $canVote = $age ___ 18;
    $isVisitor = $town ___ "Porto";
    var_dump($canVote, $isVisitor);
  blanks: [['>='], ['!==']]
  wrongChips: ['>', '=>', '=']
  output: "bool(true)\nbool(true)"
  hint: Say each rule aloud. The symbols come in the same order as the words.
  explanation: '`>=` lets in someone who is exactly 18, and `!==` is true when the two strings differ.'

- slug: fix-raffle
  format: fix
  title: A raffle nobody wins
  prompt: |
    Make the raffle recognise its winner.

    The input is one ticket number, which may have zeros in front. Ticket 58 wins. The script should print `bool(true)` for that ticket and `bool(false)` for any other.
  cases:
    - { name: The winning ticket, stdin: "58\n", output: bool(true) }
    - { name: One below, stdin: "57\n", output: bool(false) }
    - { name: One above, stdin: "59\n", output: bool(false) }
    - { name: Zeros in front, stdin: "0058\n", output: bool(true) }
  hint: What type is on each side of `===`?
  explanation: The ticket was a string and the winning number an int, so they could never be identical. `(int)` gives them the same type, and drops the zeros too.

- slug: lift-load
  format: write
  title: Can the lift move?
  prompt: |
    Check whether a goods lift can take its load.

    The ints `$crates` and `$crateKg` are set for you: the number of crates and the weight of each. A porter weighing 80 kg always rides along, and the lift carries **at most** 500 kg.

    Use `var_dump()` to print `bool(true)` if the lift can move, or `bool(false)` if it cannot.
  cases:
    - { name: A light load, given: $crates = 3; $crateKg = 40;, output: bool(true) }
    - { name: Exactly 500 kg, given: $crates = 6; $crateKg = 70;, output: bool(true) }
    - { name: One kilo over, given: $crates = 1; $crateKg = 421;, output: bool(false) }
    - { name: The porter counts, given: $crates = 9; $crateKg = 50;, output: bool(false) }
  hint: Work out the whole weight first. Does "at most" include 500 itself?
  explanation: The load is the crates plus the porter. "At most" includes the boundary, so the comparison is `<=`.
