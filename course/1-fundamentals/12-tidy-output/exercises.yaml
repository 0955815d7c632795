- slug: station-clock
  format: choice
  title: The station clock
  prompt: What does this script print?
  code: |
    <?php
    printf("%d:%02d", 9, 5);
  options:
    - output: '9:05'
      correct: true
    - output: '09:05'
      feedback: Only the second placeholder has a width. A plain `%d` adds nothing.
    - output: '9:50'
      feedback: The zero goes in front, where it doesn't change the number.
    - output: '9:5.00'
      feedback: Decimal places need a point and an f, as in `%.2f`. Here the 2 is a width.
  hint: Match each placeholder to its argument. The two are not the same.
  explanation: A plain `%d` prints 9 as it is. `%02d` asks for at least two digits and fills the gap with a zero in front.

- slug: price-tag
  format: blank
  title: Make a price tag
  prompt: |
    Store the price tag, then underline it.

    The script should print:

    ```text
    Now 4.50
    --------
    ```
  code: |
    <?php
    $tag = ___("Now ___", 4.5);
    echo $tag, "\n";
    echo ___("-", 8);
  blanks: [[sprintf], ['%.2f'], [str_repeat]]
  wrongChips: [printf, '%d', str_pad]
  output: |
    Now 4.50
    --------
  hint: Line 2 should print nothing yet, and the price has to keep two decimal places.
  explanation: Unlike `printf()`, `sprintf()` returns its text so that it can be stored. `%.2f` adds the final zero, and `str_repeat()` makes eight hyphens.

- slug: fix-fundraiser
  format: fix
  title: The fundraising total
  prompt: |
    Repair the fundraising total.

    The input is two amounts in cents, one on each line. Print their sum divided by 100, with two decimal places and commas between the thousands. For `125000` and `4050`:

    ```text
    Raised: 1,290.50
    ```
  cases:
    - { name: Over a thousand, stdin: "125000\n4050\n", output: 'Raised: 1,290.50' }
    - { name: A round amount, stdin: "1500\n500\n", output: 'Raised: 20.00' }
    - { name: Over a million, stdin: "99999999\n102\n", output: 'Raised: 1,000,001.01' }
    - { name: Nothing yet, stdin: "0\n0\n", output: 'Raised: 0.00' }
  hint: Look at what type the two values have at the moment when they are added.
  explanation: The script formatted each amount and then added the strings, so `1,250.00` counted as 1. Add the cents first, and call `number_format()` once on the result.

- slug: progress-bar
  format: write
  title: Draw a progress bar
  prompt: |
    Draw a bar for a ten-day reading goal.

    Read one line: the days done, from 0 to 10. Between square brackets, print a `#` for each day done and a dot for each day left. Then print a space and the percentage. For `3`:

    ```text
    [###.......] 30%
    ```
  cases:
    - { name: Three days, stdin: "3\n", output: '[###.......] 30%' }
    - { name: Nearly there, stdin: "9\n", output: '[#########.] 90%' }
    - { name: Not started, stdin: "0\n", output: '[..........] 0%' }
    - { name: Finished, stdin: "10\n", output: '[##########] 100%' }
  hint: Build the bar in a variable first. Whatever the input, it ends up ten characters wide.
  explanation: The filled part comes from `str_repeat()`, and `str_pad()` tops it up to ten with dots. In a format string, a per cent sign is written `%%`.

- slug: shelf-label
  format: write
  title: Print a shelf label
  prompt: |
    Format a label for a shop shelf.

    The starter reads an item's number, name and price in cents. Print one line with:

    - the number as four digits, with zeros in front, then a space
    - the name, padded on the right with spaces to 10 columns
    - the price divided by 100, with two decimal places, padded on the left to 7 columns

    For `42`, `Honey` and `650`:

    ```text
    0042 Honey        6.50
    ```
  cases:
    - { name: A jar of honey, stdin: "42\nHoney\n650\n", output: '0042 Honey        6.50' }
    - { name: A long name, stdin: "1807\nCoffee pot\n12900\n", output: '1807 Coffee pot 129.00' }
    - { name: A few cents, stdin: "3\nBag\n5\n", output: '0003 Bag          0.05' }
  hint: One format string with three placeholders is enough. Give each a width, and put no space between the last two.
  explanation: In the format, `%04d` pads the number with zeros, `%-10s` keeps the name to the left, and `%7.2f` pushes the price to the right so that the decimal points line up.
