- slug: past-the-guard
  format: choice
  title: Past the guard?
  prompt: What does this print?
  code: |
    <?php
    $nights = "2.5";
    if (!ctype_digit($nights)) {
        exit("Refused\n");
    }
    echo "Booked\n";
  options:
    - { output: Refused, correct: true }
    - { output: Booked, feedback: '2.5 is a number, but its point is not a digit.' }
    - { output: "Refused\nBooked", feedback: '`exit` ends the whole script, and not only the block.' }
    - { text: Nothing, feedback: '`exit` prints the string that it is given before it stops.' }
  hint: Check every character of the string. Then ask what runs after `exit`.
  explanation: The point makes `ctype_digit()` false, so the guard prints its message and ends the script.

- slug: secure-link
  format: blank
  title: Only secure links
  prompt: Stop unless the link begins with `https:`.
  code: |
    <?php
    $url = "http://a.test/?to=https:";
    if (!___($url, "https:")) {
        ___("Not secure");
    }
    echo "Opening the link";
  blanks: [[str_starts_with], [exit]]
  wrongChips: [str_contains, strpos, echo]
  output: Not secure
  hint: It matters where the piece appears. The last line must not run.
  explanation: The link contains `https:` but does not start with it. `exit` prints the message and keeps the last line from running.

- slug: fix-hashtag
  format: fix
  title: The missed hashtag
  prompt: |
    Find the `#` wherever it is.

    The string `$post` is set for you. Print the offset of its first `#`, as in `Tag at 6`, or `No tag` if it has none. The script gets some posts wrong.
  cases:
    - { name: In the middle, given: '$post = "Fresh #bread";', output: Tag at 6 }
    - { name: At the very start, given: '$post = "#bread today";', output: Tag at 0 }
    - { name: No tag, given: '$post = "Sold out";', output: No tag }
    - { name: An empty post, given: '$post = "";', output: No tag }
  hint: '`strpos()` has two falsy results, and only one of them means "not found".'
  explanation: An offset of 0 is falsy. `!== false` tells it apart from a search that found nothing.

- slug: dice-roll
  format: write
  title: A believable roll
  prompt: |
    Check the dice roll that a player typed.

    The starter reads and trims one line. If it is empty or has anything other than digits, print `Digits only`. If the number is not from 1 to 6, print `Out of range`. Otherwise print the roll, as in `Move 6`.
  cases:
    - { name: The highest roll, stdin: "6\n", output: Move 6 }
    - { name: The lowest roll, stdin: " 1 \n", output: Move 1 }
    - { name: Zero, stdin: "0\n", output: Out of range }
    - { name: One too many, stdin: "7\n", output: Out of range }
    - { name: A decimal, stdin: "2.5\n", output: Digits only }
    - { name: An empty line, stdin: "\n", output: Digits only }
  hint: Write two guards. The first looks at the text, and the second at the number.
  explanation: '`ctype_digit()` has to come before the cast, or 2.5 would pass as 2. With `exit` in each guard, only one message is ever printed.'

- slug: read-a-weight
  format: write
  title: Kilos into grams
  prompt: |
    Turn a weight such as `2.5kg` into grams.

    The string `$weight` is set for you. If it does not end with `kg`, print `No unit`. If the part before that is not numeric, print `Bad number`. Otherwise print the weight rounded to whole grams, as in `2500 g`.
  cases:
    - { name: A decimal weight, given: '$weight = "2.5kg";', output: 2500 g }
    - { name: An empty scale, given: '$weight = "0kg";', output: 0 g }
    - { name: Rounded up, given: '$weight = "1.2347kg";', output: 1235 g }
    - { name: Rounded down, given: '$weight = "0.0502kg";', output: 50 g }
    - { name: Only a number, given: '$weight = "12";', output: No unit }
    - { name: The unit comes first, given: '$weight = "kg12";', output: No unit }
    - { name: The unit twice, given: '$weight = "3kgkg";', output: Bad number }
    - { name: Only the unit, given: '$weight = "kg";', output: Bad number }
    - { name: A decimal comma, given: '$weight = "1,5kg";', output: Bad number }
  hint: Check the unit first. The number starts at offset 0, so how long is it, compared with the whole string?
  explanation: '`str_ends_with()` checks the unit, and `substr()` takes all but the last two characters. `is_numeric()` suits that part, since it allows a decimal point and a zero but refuses an empty string.'
