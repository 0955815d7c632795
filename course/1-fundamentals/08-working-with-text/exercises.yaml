- slug: cut-a-word
  format: choice
  title: Cut out a piece
  prompt: What does this script print?
  code: |
    <?php
    echo substr("PLATFORM", 1, 3);
  options:
    - output: LAT
      correct: true
    - output: PLA
      feedback: The first letter is at offset 0. An offset of 1 skips it.
    - output: LA
      feedback: The 3 is how many characters to take. It is not a place to stop.
    - output: T
      feedback: The offset comes first and the length second.
  hint: One number says how much to skip, and the other how much to take.
  explanation: An offset of 1 skips the P, and a length of 3 takes the next three letters.

- slug: count-the-letters
  format: blank
  title: Count the letters
  prompt: |
    Count the letters to be engraved.

    A jeweller charges by the letter, and not for stray spaces. The script should print `5`.
  code: |
    <?php
    $typed = " Søren  ";
    echo ___(___($typed));
  blanks: [[mb_strlen], [trim]]
  wrongChips: [strlen, substr, mb_strtolower]
  output: '5'
  hint: The inner call runs first. Remember that ø takes more than one byte.
  explanation: First `trim()` removes the spaces, then `mb_strlen()` counts five characters. `strlen()` would count six bytes.

- slug: fix-card-ending
  format: fix
  title: The last four digits
  prompt: |
    Show the end of a membership number.

    `$card` is set for you. It can be any length from four digits up, with spaces anywhere. Remove the spaces and print the last four digits. The script has two mistakes. For `"5501 237 89"`, print:

    ```text
    Ends in 3789
    ```
  cases:
    - { name: A space near the end, given: '$card = "5501 237 89";', output: Ends in 3789 }
    - { name: No spaces, given: '$card = "7700120045";', output: Ends in 0045 }
    - { name: Spaces at both ends, given: '$card = " 12 34 56 ";', output: Ends in 3456 }
    - { name: Only four digits, given: '$card = "9021";', output: Ends in 9021 }
  hint: Print `$card` after line 2 to see whether it changed. Then think about which end the offset counts from.
  explanation: The result of `str_replace()` has to be stored. An offset of -4 then starts four characters from the end, however long the number is.

- slug: page-address
  format: write
  title: From title to address
  prompt: |
    Turn a recipe's title into an address.

    `$title` is set for you. Remove the spaces at its ends, change it to small letters (accented ones too), and replace each remaining space with a hyphen. Print it after a slash. For `" Lemon Tart "`:

    ```text
    /lemon-tart
    ```
  cases:
    - { name: Stray spaces, given: '$title = " Lemon Tart ";', output: /lemon-tart }
    - { name: Several words, given: '$title = "Easy Jollof Rice";', output: /easy-jollof-rice }
    - { name: Accented capitals, given: '$title = "CRÈME BRÛLÉE";', output: /crème-brûlée }
    - { name: One word, given: '$title = "pho";', output: /pho }
  hint: Three functions each do one step. Which has to come before the spaces are replaced?
  explanation: Trimming first keeps hyphens off the ends, and `mb_strtolower()` copes with accents. Web developers call this part of an address a slug.

- slug: capitalise-a-name
  format: write
  title: Capitalise a town
  prompt: |
    Give a town's name one capital letter.

    `$town` is set for you: a single word, which may have accents. Print it with the first character as a capital and all the rest in small letters. For `"nAIROBI"`:

    ```text
    Nairobi
    ```
  cases:
    - { name: Caps lock was on, given: '$town = "nAIROBI";', output: Nairobi }
    - { name: An accent at the start, given: '$town = "évora";', output: Évora }
    - { name: An accent at the end, given: '$town = "MALMÖ";', output: Malmö }
    - { name: A single letter, given: '$town = "å";', output: Å }
  hint: Treat the name as two pieces, and cut by characters so that no letter is split.
  explanation: Use `mb_substr($town, 0, 1)` for the first character and `mb_substr($town, 1)` for the rest. Change the case of each piece and print them together.
