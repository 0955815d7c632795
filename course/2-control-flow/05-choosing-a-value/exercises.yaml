- slug: blank-caption
  format: choice
  title: A blank caption
  prompt: What does this print?
  code: |
    <?php
    $caption = "";
    $first = $caption ?? "Photo";
    $second = $caption ?: "Photo";
    echo "[$first] [$second]";
  options:
    - { output: '[] [Photo]', correct: true }
    - { output: '[Photo] [Photo]', feedback: 'An empty string is not `null`, so `??` keeps it.' }
    - { output: '[Photo] []', feedback: 'It is the other way round: `?:` is the one that replaces falsy values.' }
    - { output: '[] []', feedback: 'An empty string is falsy, so `?:` replaces it.' }
  hint: One operator asks "is it set?" and the other asks "is it truthy?".
  explanation: The empty string is set, so `??` keeps it. It is also falsy, so `?:` replaces it.

- slug: shop-sign
  format: blank
  title: In stock or sold out
  prompt: Complete the ternary.
  code: |
    <?php
    $stock = 0;
    echo $stock > 0
        ___ "In stock"
        ___ "Sold out";
  blanks: [['?'], [':']]
  wrongChips: ['??', else, '?:']
  output: Sold out
  hint: First end the question, then separate its two answers.
  explanation: The condition is false, so the value after the colon is chosen.

- slug: fix-zero-tip
  format: fix
  title: A tip nobody chose
  prompt: |
    Respect a passenger's choice of no tip.

    `$percent` holds the tip that a taxi passenger chose, as an int. If they made no choice, it is `null` or does not exist, and the tip is 10. Print it as in `Tip: 15%`, with no warnings.
  noWarnings: true
  cases:
    - { name: A chosen tip, given: $percent = 15;, output: 'Tip: 15%' }
    - { name: A choice of zero, given: $percent = 0;, output: 'Tip: 0%' }
    - { name: No choice, given: $percent = null;, output: 'Tip: 10%' }
    - { name: No variable at all, output: 'Tip: 10%' }
  hint: The script replaces every falsy value. Which values should it replace?
  explanation: '`??` keeps a zero, and stays quiet when the variable does not exist. `?:` does neither.'

- slug: table-card
  format: write
  title: A card for the table
  prompt: |
    Print the card for a reserved table.

    The string `$name` and the int `$seats` are set for you, but either may be `null`. A `null` name becomes `Guest`, and `null` seats become 2. Write `seat` for exactly 1, and `seats` for any other number, including 0. For Amara and 4:

    ```text
    Amara: 4 seats
    ```
  cases:
    - { name: Everything given, given: '$name = "Amara"; $seats = 4;', output: 'Amara: 4 seats' }
    - { name: Dining alone, given: '$name = null; $seats = 1;', output: 'Guest: 1 seat' }
    - { name: No number given, given: '$name = "Joon"; $seats = null;', output: 'Joon: 2 seats' }
    - { name: Cancelled, given: '$name = "Lev"; $seats = 0;', output: 'Lev: 0 seats' }
  hint: Fill in both defaults first, then choose the word.
  explanation: '`??=` fills in each `null` without touching the zero, and a ternary picks the singular or the plural.'
