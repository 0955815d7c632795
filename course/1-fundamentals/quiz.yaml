- slug: line-breaks
  format: choice
  lesson: first-script
  prompt: What does this script print?
  code: |
    <?php
    echo "Sun";
    print "day\n";
    echo "market";
  options:
    - output: "Sunday\nmarket"
      correct: true
    - output: "Sun\nday\nmarket"
      feedback: A new statement does not start a new line. Only `\n` does.
    - output: "Sun day\nmarket"
      feedback: Neither `echo` nor `print` adds a space.
    - output: 'Sunday\nmarket'
      feedback: Inside double quotes, `\n` becomes a new line and is not shown.
  explanation: Each statement carries on exactly where the last one stopped. The only line break is the `\n` after "day".

- slug: what-visitors-get
  format: choice
  lesson: first-script
  prompt: What does a PHP site send to your browser?
  options:
    - text: What the script printed
      correct: true
    - text: The script, for the browser to run
      feedback: PHP runs on the server, before anything is sent.
    - text: Both the script and its output
      feedback: The script stays on the server. Visitors never see it.
  explanation: The server runs the script and sends only its output.

- slug: slashes-in-quotes
  format: choice
  lesson: comments-and-errors
  prompt: What does this script print?
  code: |
    <?php
    /* echo "Menu: "; */
    echo "tea // coffee";
  options:
    - output: tea // coffee
      correct: true
    - output: tea
      feedback: Inside quotes, two slashes are ordinary text.
    - output: 'Menu: tea // coffee'
      feedback: The first `echo` is between `/*` and `*/`, so PHP skips it.
    - text: A parse error
      feedback: The slashes are inside the quotes, so they don't hide the end of the statement.
  explanation: Line 2 is a comment. On line 3 the slashes are inside quotes, where they cannot start one.

- slug: parse-error-stops-all
  format: choice
  lesson: comments-and-errors
  prompt: What happens when you run this script?
  code: |
    <?php
    echo "One\n";
    echo "Two\n"
    echo "Three\n";
  fails: true
  options:
    - text: An error, and nothing is printed
      correct: true
    - text: It prints `One`, then stops with an error
      feedback: PHP parses the whole file first, so even the correct lines don't run.
    - text: It prints all three, with a warning
      feedback: A missing semicolon between statements is a parse error. PHP cannot carry on.
  explanation: Line 3 has no semicolon. That is a parse error, which PHP finds before it runs any of the file.

- slug: valid-name
  format: choice
  lesson: variables
  prompt: Which of these is a valid variable name?
  options:
    - text: '`$line2`'
      correct: true
    - text: '`$2ndLine`'
      feedback: A name may contain digits, but cannot start with one.
    - text: '`$second-line`'
      feedback: A name cannot contain a hyphen. PHP reads it as a minus sign.
    - text: '`secondLine`'
      feedback: A variable always starts with a dollar sign.
  explanation: After the dollar sign come letters, digits and underscores, and the first of them cannot be a digit.

- slug: overwritten-value
  format: choice
  lesson: variables
  prompt: What does this script print?
  code: |
    <?php
    $home = "red";
    $away = "blue";
    $home = $away;
    $away = $home;
    echo $home, " ", $away;
  options:
    - output: blue blue
      correct: true
    - output: blue red
      feedback: By line 5, red has already been overwritten. A swap needs a third variable.
    - output: red red
      feedback: An assignment copies from right to left, so line 4 changes `$home`.
    - output: red blue
      feedback: Line 5 does not undo line 4. The old value of `$home` is gone.
  explanation: Line 4 replaces red with blue. Line 5 then copies that blue back into `$away`.

- slug: append-then-replace
  format: choice
  lesson: strings
  prompt: What does this script print?
  code: |
    <?php
    $word = "rain";
    $word .= "bow";
    $word = "sun";
    $word .= "set";
    echo $word;
  options:
    - output: sunset
      correct: true
    - output: rainbowsunset
      feedback: Line 4 has a plain `=`, which replaces everything so far.
    - output: set
      feedback: Line 5 has `.=`, which keeps what is there and adds to it.
    - output: sun set
      feedback: Joining strings never adds a space.
  explanation: The plain `=` on line 4 starts again with "sun", and `.=` adds "set" to the end.

- slug: name-boundary
  format: blank
  lesson: strings
  prompt: Complete the string to print `5th floor`.
  code: |
    <?php
    $level = 5;
    echo "___th floor";
  blanks: [['{$level}']]
  wrongChips: [$level, '{level}', ($level)]
  output: 5th floor
  explanation: Curly braces show where the name ends. Without them, PHP looks for a variable called `$levelth`.

- slug: echo-bools
  format: choice
  lesson: types
  prompt: What does this script print?
  code: |
    <?php
    $isOpen = true;
    $isFull = false;
    echo "[$isOpen][$isFull]";
  options:
    - output: '[1][]'
      correct: true
    - output: '[true][false]'
      feedback: It takes `var_dump()` to show those words.
    - output: '[1][0]'
      feedback: As text, `false` is an empty string.
  explanation: Printed as text, `true` is 1 and `false` is nothing at all. Use `var_dump()` to inspect a bool.

- slug: type-for-a-code
  format: choice
  lesson: types
  prompt: Which type suits the door code 0451?
  options:
    - text: string
      correct: true
    - text: int
      feedback: An int is only a quantity, so it cannot remember a zero at the front.
    - text: float
      feedback: A float is for measurements, and would lose the first zero too.
    - text: bool
      feedback: A bool holds only `true` or `false`.
  explanation: You never calculate with a door code, and every character matters. That makes it text.

- slug: power-first
  format: choice
  lesson: arithmetic
  prompt: What does this script print?
  code: |
    <?php
    echo 2 * 3 ** 2;
  options:
    - output: '18'
      correct: true
    - output: '36'
      feedback: That multiplies first. Powers come before multiplication.
    - output: '12'
      feedback: Two stars mean a power, so `3 ** 2` is 3 times 3.
  explanation: The power comes first and gives 9. Twice that is 18.

- slug: update-the-stock
  format: blank
  lesson: arithmetic
  prompt: Double the stock, then take one away.
  code: |
    <?php
    $stock = 6;
    $stock ___ 2;
    $stock___;
    echo $stock; // 11
  blanks: [['*='], ['--']]
  wrongChips: ['*', '+=', '++', '-1']
  output: '11'
  explanation: Both `*=` and `--` store their result in the variable. A bare `*` or `-1` works out a value and then throws it away.

- slug: enough-tins
  format: blank
  lesson: rounding-and-money
  prompt: |
    Buy enough paint for the whole wall.

    One tin covers 10 square metres, and the shop sells only whole tins.
  code: |
    <?php
    $area = 32;
    echo ___($area / 10), " tins";
  blanks: [[ceil]]
  wrongChips: [round, floor, abs]
  output: 4 tins
  explanation: Three tins would leave part of the wall bare, so 3.2 has to go up. `ceil()` always does that.

- slug: share-and-rest
  format: choice
  lesson: rounding-and-money
  prompt: What does this script print?
  code: |
    <?php
    echo intdiv(19, 4), " and ", 19 % 4;
  options:
    - output: 4 and 3
      correct: true
    - output: 5 and 3
      feedback: '`intdiv()` drops the fraction, however large it is.'
    - output: 4.75 and 3
      feedback: That is what `/` would give. `intdiv()` returns an int.
    - output: 4 and 75
      feedback: The remainder is what is left of the 19. It is not the digits after the point.
  explanation: Four goes into 19 four times, which uses 16 and leaves 3.

- slug: bytes-and-characters
  format: choice
  lesson: working-with-text
  prompt: What does this script print?
  code: |
    <?php
    $word = "café";
    echo strlen($word), " ";
    echo mb_strlen($word);
  options:
    - output: 5 4
      correct: true
    - output: 4 4
      feedback: The é takes two bytes, and bytes are what `strlen()` counts.
    - output: 4 5
      feedback: It is the other way round. The `mb_` function counts whole characters.
  explanation: The word has four characters, stored in five bytes because é takes two.

- slug: replace-then-trim
  format: choice
  lesson: working-with-text
  prompt: What does this script print?
  code: |
    <?php
    $tag = " old town ";
    echo trim(str_replace(" ", "+", $tag));
  options:
    - output: +old+town+
      correct: true
    - output: old+town
      feedback: The inner call runs first, so there are no spaces left for `trim()` to remove.
    - output: +old town
      feedback: '`str_replace()` replaces every match, not only the first.'
  explanation: Nested calls run from the inside out. All three spaces become plus signs before `trim()` sees the text.

- slug: add-then-join
  format: choice
  lesson: converting-types
  prompt: What does this script print?
  code: |
    <?php
    $sum = "4" + "5";
    echo $sum . "1";
  options:
    - output: '91'
      correct: true
    - output: '451'
      feedback: A plus sign adds, even when both values are numeric strings.
    - output: '10'
      feedback: The dot joins, even when one value is a number.
    - output: '46'
      feedback: That swaps the two operators. The plus adds and the dot joins.
  explanation: The operator decides the type. The plus makes the number 9, and the dot joins it to "1" as text.

- slug: cast-stops-reading
  format: choice
  lesson: converting-types
  prompt: What does this script print?
  code: |
    <?php
    echo (int) "Room 12";
  options:
    - output: '0'
      correct: true
    - output: '12'
      feedback: A cast reads from the left. It does not search the text for a number.
    - output: Room 12
      feedback: The result of `(int)` is always a whole number.
    - text: A warning
      feedback: Casting text like this gives no warning, which is why it can hide bad input.
  explanation: The very first character cannot be part of a number, so the cast stops there and gives 0.

- slug: constant-from-a-variable
  format: choice
  lesson: constants
  prompt: Which line makes a constant from the value in `$city`?
  options:
    - text: '`define("HOME", $city);`'
      correct: true
    - text: '`const HOME = $city;`'
      feedback: The value after `const` cannot come from a variable.
    - text: '`define("HOME") = $city;`'
      feedback: The value is the second argument of `define()`. There is no equals sign.
    - text: '`$HOME = $city;`'
      feedback: With a dollar sign it is a variable, even in capitals.
  explanation: A value that is only known as the script runs needs `define()`, with the name as a string and then the value.

- slug: end-of-line
  format: blank
  lesson: constants
  prompt: Print the two words on separate lines.
  code: |
    <?php
    echo "North" . ___ . "South";
  blanks: [[PHP_EOL]]
  wrongChips: ['"PHP_EOL"', $PHP_EOL, PHP_INT_MAX]
  output: "North\nSouth"
  explanation: The line ending is in the constant `PHP_EOL`. Like any constant, it is written with no quotes and no dollar sign.

- slug: line-ending-counts
  format: choice
  lesson: reading-input
  prompt: |
    What does this script print?

    Someone types `Oslo` and presses Enter.
  code: |
    <?php
    $city = fgets(STDIN);
    echo strlen($city), " ";
    echo strlen(trim($city));
  stdin: "Oslo\n"
  options:
    - output: 5 4
      correct: true
    - output: 4 4
      feedback: The line that `fgets()` returns still has its new-line character.
    - output: 5 5
      feedback: '`trim()` removes new lines as well as spaces.'
    - output: 6 4
      feedback: A new line is written `\n` in code, but it is a single character.
  explanation: The line arrives as four letters and one new-line character, which `trim()` removes.

- slug: input-runs-out
  format: choice
  lesson: reading-input
  prompt: |
    What does this script print?

    The input has only one line.
  code: |
    <?php
    $first = fgets(STDIN);
    $second = fgets(STDIN);
    var_dump($second);
  stdin: "yes\n"
  options:
    - output: bool(false)
      correct: true
    - output: string(3) "yes"
      feedback: A line is read only once. The first call has already taken it.
    - output: string(0) ""
      feedback: You would get that after trimming. `fgets()` itself returns another type.
    - output: 'NULL'
      feedback: It is a fair guess, but `fgets()` marks the end of the input with a bool.
  explanation: When there are no lines left, `fgets()` returns `false`.

- slug: format-a-distance
  format: choice
  lesson: tidy-output
  prompt: What does this script print?
  code: |
    <?php
    echo number_format(4807.96, 1);
  options:
    - output: 4,808.0
      correct: true
    - output: 4,807.9
      feedback: The extra digits are rounded, and not cut off.
    - output: '4808.0'
      feedback: Unless you say otherwise, `number_format()` puts commas between the thousands.
    - output: '4,808'
      feedback: You asked for one decimal place, so it is shown even when it is a zero.
  explanation: The number is rounded to one decimal place, the zero is kept, and a comma separates the thousands.

- slug: returned-or-printed
  format: choice
  lesson: tidy-output
  prompt: What does this script print?
  code: |
    <?php
    $row = sprintf("Row %d ", 4);
    printf("Seat %s", "C");
  options:
    - output: Seat C
      correct: true
    - output: Row 4 Seat C
      feedback: The text from `sprintf()` is stored in `$row`, which is never printed.
    - output: Seat %s
      feedback: The placeholder is replaced by the next argument.
    - text: Nothing
      feedback: There is no need for `echo` here, because `printf()` does its own printing.
  explanation: '`printf()` prints its result. `sprintf()` only returns it, and nothing here prints `$row`.'
