- slug: three-ways
  format: choice
  title: Three ways to round
  prompt: What does this script print?
  code: |
    <?php
    echo floor(7.9), " ";
    echo ceil(7.1), " ";
    echo round(7.5);
  options:
    - output: 7 8 8
      correct: true
    - output: 8 7 8
      feedback: Only `round()` looks for the nearest number. The other two always go in one direction.
    - output: 7 8 7
      feedback: With `round()`, an exact half goes away from zero.
    - output: 7 7 8
      feedback: Any fraction at all, however small, sends `ceil()` up to the next whole number.
  hint: Think about where the floor and the ceiling are in a room.
  explanation: '`floor()` takes 7.9 down, however near 8 it is. `ceil()` takes 7.1 up, and `round()` sends the half away from zero.'

- slug: cap-the-fee
  format: blank
  title: Cap a late fee
  prompt: |
    Choose the functions for a late fee.

    A tool library charges 2 for every week or part of a week, but never more than 10. For 15 days, the script should print `6`.
  code: |
    <?php
    $daysLate = 15;
    $weeks = ___($daysLate / 7);
    echo ___($weeks * 2, 10);
  blanks: [[ceil], [min]]
  wrongChips: [floor, max, abs]
  output: '6'
  hint: One day into a new week counts as that whole week. Then, of the fee and the limit, which does the borrower pay?
  explanation: Fifteen days is a little over two weeks, which `ceil()` makes 3. `min()` picks the smaller of the fee and the limit, so the result can never pass 10.

- slug: fix-running-time
  format: fix
  title: An hour too long
  prompt: |
    Correct an audiobook's length.

    `$minutes` is set for you. The script should print the full hours and the minutes left over, but some books gain an hour. For 100 minutes, print:

    ```text
    1 h 40 min
    ```
  cases:
    - { name: Nearer to two hours, given: $minutes = 100;, output: 1 h 40 min }
    - { name: Just over two hours, given: $minutes = 125;, output: 2 h 5 min }
    - { name: Under an hour, given: $minutes = 59;, output: 0 h 59 min }
    - { name: Exact hours, given: $minutes = 180;, output: 3 h 0 min }
  hint: Dividing 100 by 60 gives about 1.67. Only complete hours should count.
  explanation: From 30 spare minutes upwards, `round()` went up to the next hour. `intdiv($minutes, 60)` counts only full hours, and so does `floor($minutes / 60)`.

- slug: capped-discount
  format: write
  title: A discount with a limit
  prompt: |
    Take 15% off, up to a limit.

    `$cents` holds a price and is set for you. The discount is 15% of it, rounded to the nearest cent, but never more than 500 cents. For 1999, print both amounts in cents:

    ```text
    Save 300
    Pay 1699
    ```
  cases:
    - { name: Rounds up, given: $cents = 1999;, output: "Save 300\nPay 1699" }
    - { name: Rounds down, given: $cents = 1001;, output: "Save 150\nPay 851" }
    - { name: Exactly half a cent, given: $cents = 250;, output: "Save 38\nPay 212" }
    - { name: Over the limit, given: $cents = 8000;, output: "Save 500\nPay 7500" }
    - { name: A free item, given: $cents = 0;, output: "Save 0\nPay 0" }
  hint: Work in steps. Find the percentage, make it whole, apply the limit, and subtract last.
  explanation: First `round()` makes the discount whole, then `min()` caps it. Subtracting that final figure means that the two printed amounts always add up to the price.
