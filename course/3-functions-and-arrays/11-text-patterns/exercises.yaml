- slug: which-group
  format: choice
  title: Which group?
  prompt: What does this script print?
  code: |
    <?php
    $text = 'Rug, 120x80 cm';
    $pattern = '/(\d+)x(\d+)/';
    preg_match($pattern, $text, $matches);
    echo $matches[1];
  options:
    - { output: '120', correct: true }
    - { output: '80', feedback: 'Index 0 is the whole match, so the first group is at index 1.' }
    - { output: 120x80, feedback: The whole match is at index 0. }
    - { output: '1', feedback: The `+` takes as many digits in a row as it can. }
  hint: The list has three elements. What comes before the groups?
  explanation: '`$matches` holds `120x80`, then `120` for the first group and `80` for the second.'

- slug: keep-the-digits
  format: blank
  title: Only the digits
  prompt: Remove everything but the digits from a phone number.
  code: |
    <?php
    $phone = '(020) 7946-0018';
    echo ___('/___/', '', $phone);
  blanks: [[preg_replace], ['[^0-9]']]
  wrongChips: [str_replace, '[0-9]', '\s']
  output: '02079460018'
  hint: The pattern has to match what you want to get rid of.
  explanation: '`[^0-9]` matches any character that is not a digit, and `preg_replace()` swaps each one for an empty string.'

- slug: fix-seat-check
  format: fix
  title: No such seat
  prompt: |
    Tighten the check on seat numbers.

    A seat is one or two digits and then one capital from A to F, with nothing before or after, not even a new line. `isValidSeat($seat)` should return `true` for those, and `false` for anything else.
  cases:
    - { name: Two digits, call: "var_dump(isValidSeat('23F'));", output: bool(true) }
    - { name: One digit, call: "var_dump(isValidSeat('4A'));", output: bool(true) }
    - { name: Three digits, call: "var_dump(isValidSeat('123A'));", output: bool(false) }
    - { name: Something after it, call: "var_dump(isValidSeat('12AB'));", output: bool(false) }
    - { name: Something before it, call: "var_dump(isValidSeat('Row 4A'));", output: bool(false) }
    - { name: A new line after it, call: 'var_dump(isValidSeat("4A\n"));', output: bool(false) }
    - { name: No such letter, call: "var_dump(isValidSeat('9G'));", output: bool(false) }
  hint: Limit the number of digits. Then make sure that the pattern can't match only a part of the text.
  explanation: '`\d{1,2}` allows one or two digits. The anchors are needed as well, or the pattern would find `23A` inside `123A`. Unlike `$`, the anchor `\z` refuses a final new line.'

- slug: read-a-duration
  format: write
  title: How long is the walk?
  prompt: |
    Find a duration in a walking guide.

    `findMinutes($text)` looks for digits, a small `h` and two more digits, such as `2h15`, anywhere in the text. Return that duration in minutes as an int, or `null` if there is none.

    `'About 2h15 uphill'` gives 135.
  cases:
    - { name: Inside a sentence, call: "echo findMinutes('About 2h15 uphill');", output: '135' }
    - { name: Other numbers nearby, call: "echo findMinutes('Route 66: 10h05');", output: '605' }
    - { name: Under an hour, call: "var_dump(findMinutes('0h40'));", output: int(40) }
    - { name: One digit after the h, call: "var_dump(findMinutes('Hut 3h5'));", output: 'NULL' }
    - { name: No duration, call: "var_dump(findMinutes('12 km, hilly'));", output: 'NULL' }
  hint: Capture the hours and the minutes as separate groups, and use them only if there was a match.
  explanation: '`/(\d+)h(\d{2})/` puts the hours at index 1 and the minutes at index 2. Both are strings, so cast them before the sum.'
