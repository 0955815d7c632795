- slug: find-the-falsy
  format: choice
  title: Find the falsy string
  prompt: Which of these strings is falsy?
  options:
    - { text: '`"0"`', correct: true }
    - { text: '`"false"`', feedback: PHP does not read the word. It is an ordinary string of five letters. }
    - { text: '`"0.0"`', feedback: 'The float `0.0` is falsy, but this string is not.' }
    - { text: '`" "`', feedback: 'A space is a character, so this string is not empty.' }
  hint: Only two strings are falsy, and the empty one is not listed.
  explanation: The empty string and `"0"` are the only falsy strings.

- slug: same-extension
  format: blank
  title: Two ways to be equal
  prompt: Choose the cast and the operator that give this output.
  code: |
    <?php
    $room = "012";
    var_dump(___ $room);
    var_dump($room ___ "12");
    var_dump($room === "12");
  blanks: [['(bool)'], ['==']]
  wrongChips: ['(int)', '===', '!=']
  output: "bool(true)\nbool(true)\nbool(false)"
  hint: The strings differ as text, but they stand for the same number.
  explanation: '`"012"` is truthy. `==` compares two numeric strings as numbers, while `===` compares them character by character.'

- slug: fix-safe-code
  format: fix
  title: The hotel safe
  prompt: |
    Make the safe open only for its exact code.

    The string `$typed` is set for you. Print `No code` if it is the empty string, `Open` if it is exactly `0420`, and `Wrong` for anything else. Both conditions need attention.
  cases:
    - { name: The right code, given: '$typed = "0420";', output: Open }
    - { name: No zero in front, given: '$typed = "420";', output: Wrong }
    - { name: Scientific notation, given: '$typed = "42e1";', output: Wrong }
    - { name: A single zero, given: '$typed = "0";', output: Wrong }
    - { name: Nothing typed, given: '$typed = "";', output: No code }
  hint: Each condition converts the string before it decides. How can you ask without converting?
  explanation: '`empty()` is true for `"0"`, and `==` accepts any spelling of the number 420. `===` cures both.'

- slug: rain-gauge
  format: write
  title: No rain or no reading?
  prompt: |
    Report what a rain gauge measured.

    `$rain` is set for you. It is an int, in millimetres, or `null` if the gauge sent nothing. Print `No reading` for `null` and `Dry` for 0. Otherwise print the amount, as in `12 mm`.
  cases:
    - { name: A wet day, given: $rain = 12;, output: 12 mm }
    - { name: A dry day, given: $rain = 0;, output: Dry }
    - { name: A silent gauge, given: $rain = null;, output: No reading }
    - { name: Light drizzle, given: $rain = 1;, output: 1 mm }
  hint: Two of the possible values are falsy, and you need to tell them apart.
  explanation: '`!`, `empty()` and `==` all treat `null` and 0 alike. `===` looks at the type too, so it keeps them apart.'
