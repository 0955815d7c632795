- slug: lift-notice
  format: choice
  title: The notice in the lift
  prompt: What does this script print?
  code: |
    <?php
    const LIMIT = 8;
    $inside = 3;
    echo "$inside of LIMIT";
  options:
    - output: 3 of LIMIT
      correct: true
    - output: 3 of 8
      feedback: Double quotes fill in only names that start with a dollar sign.
    - output: $inside of LIMIT
      feedback: These are double quotes, so the variable is filled in as usual.
    - text: An "Undefined constant" error
      feedback: The constant exists, and PHP doesn't look for constants inside quotes anyway.
  hint: How does PHP recognise something to fill in between double quotes?
  explanation: Inside quotes, `LIMIT` is five ordinary letters. To print its value, write `"$inside of " . LIMIT`.

- slug: name-the-number
  format: blank
  title: Name the number
  prompt: |
    Create a constant and use it.

    The script should print `21`.
  code: |
    <?php
    ___ WEEK_DAYS = 7;
    $weeks = 3;
    echo $weeks * ___;
  blanks: [[const], [WEEK_DAYS]]
  wrongChips: [define, $WEEK_DAYS, week_days]
  output: '21'
  hint: One way of making a constant needs round brackets, and there are none here.
  explanation: The keyword `const` goes with an equals sign, while `define()` is a function. The name is then used exactly as it was written, with no dollar sign.

- slug: fix-postage
  format: fix
  title: Postage goes missing
  prompt: |
    Make the script use its constant.

    The constant `POSTAGE` and the variable `$price` are set for you. Repair the two places that should use `POSTAGE`, so that there is no warning. For postage of 4 and a price of 30, print:

    ```text
    Postage: 4
    Total: 34
    ```
  noWarnings: true
  cases:
    - name: A jumper
      given: "const POSTAGE = 4;\n$price = 30;"
      output: "Postage: 4\nTotal: 34"
    - name: A heavy coat
      given: "const POSTAGE = 9;\n$price = 125;"
      output: "Postage: 9\nTotal: 134"
    - name: A free sample
      given: "const POSTAGE = 2;\n$price = 0;"
      output: "Postage: 2\nTotal: 2"
  hint: The script treats the constant as a variable twice, in two different ways.
  explanation: With a dollar sign, `$POSTAGE` is an undefined variable. Inside quotes, `POSTAGE` is plain text. A constant is used bare and outside the quotes.

- slug: campsite-bill
  format: write
  title: A campsite's prices
  prompt: |
    Price a stay, using two constants.

    Create `NIGHT` with the value 18, the price of one night, and `FEE` with the value 5, charged once for each booking. Use `const` or `define()`.

    `$nights` is set for you. Work out the total with the constants' names, not their numbers. For 3 nights, print:

    ```text
    Total: 59
    ```

    One test reads your two constants by name.
  require:
    - any: [const, define]
      message: Create `NIGHT` and `FEE` with `const` or `define()`. A name with a dollar sign is a variable.
  forbid:
    - any: ['* 18', '18 *', '*= 18', '+ 5', '5 +', '+= 5']
      message: Write `NIGHT` and `FEE` in the sum, in place of 18 and 5.
  cases:
    - { name: Three nights, given: $nights = 3;, output: 'Total: 59' }
    - { name: One night, given: $nights = 1;, output: 'Total: 23' }
    - { name: A fortnight, given: $nights = 14;, output: 'Total: 257' }
    - name: Both constants exist
      given: $nights = 2;
      call: echo NIGHT, " and ", FEE;
      output: 18 and 5
  hint: Create both constants before the sum. Only one of them depends on the length of the stay.
  explanation: With the prices named, `$nights * NIGHT + FEE` reads like the campsite's own rule, and next summer's prices need only two edits.
