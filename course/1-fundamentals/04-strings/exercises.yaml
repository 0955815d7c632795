- slug: mixed-quotes
  format: choice
  title: Two kinds of quotes
  prompt: What does this script print?
  code: |
    <?php
    $pet = "Rex";
    echo '$pet is ' . "$pet";
  options:
    - output: $pet is Rex
      correct: true
    - output: Rex is Rex
      feedback: The first string has single quotes, so its `$pet` stays as it is written.
    - output: $pet is $pet
      feedback: The second string has double quotes, so PHP fills in the variable.
    - output: Rex is $pet
      feedback: It is the other way round. Double quotes are the ones that fill in variables.
  hint: Work out each string separately, looking closely at its quotes.
  explanation: Single quotes keep `$pet` as four ordinary characters. Double quotes replace it with its value, and the dot joins the two results.

- slug: file-name
  format: blank
  title: Build a file name
  prompt: |
    Build the file name in two steps.

    The script should print `invoice-june.pdf`.
  code: |
    <?php
    $month = "june";
    $file = "invoice-" ___ $month;
    $file ___ ".pdf";
    echo $file;
  blanks: [['.'], ['.=']]
  wrongChips: ['+', '=', ',']
  output: invoice-june.pdf
  hint: The first step joins two strings. The second must keep what `$file` already holds.
  explanation: The dot makes `invoice-june`, and `.=` adds the ending. A plain `=` would replace the whole name with `.pdf`.

- slug: fix-weight-label
  format: fix
  title: Repair the label
  prompt: |
    Make the label show its values.

    `$product` and `$grams` are set for you. For 500 grams of rice, print this, with no space before the g:

    ```text
    Rice
    Net 500g
    ```
  cases:
    - name: A bag of rice
      given: |-
        $product = "Rice";
        $grams = 500;
      output: "Rice\nNet 500g"
    - name: Two words
      given: |-
        $product = "Green tea";
        $grams = 80;
      output: "Green tea\nNet 80g"
    - name: A single gram
      given: |-
        $product = "Saffron";
        $grams = 1;
      output: "Saffron\nNet 1g"
  hint: Each line has its own problem. Check the quotes on one, and read which variable the warning names on the other.
  explanation: The first string needs double quotes to fill in `$product` and `\n`. In the second, `{$grams}g` stops PHP from looking for `$gramsg`.

- slug: now-playing
  format: write
  title: Now playing
  prompt: |
    Print a radio station's display line.

    `$song` and `$artist` are set for you. Print the song inside double quotes, then the word `by` and the artist:

    ```text
    "Low Tide" by Nia
    ```
  cases:
    - name: A short title
      given: |-
        $song = "Low Tide";
        $artist = "Nia";
      output: '"Low Tide" by Nia'
    - name: A band
      given: |-
        $song = "Monsoon";
        $artist = "The Paper Boats";
      output: '"Monsoon" by The Paper Boats'
    - name: A title with an apostrophe
      given: |-
        $song = "It's Late";
        $artist = "Anouk";
      output: |
        "It's Late" by Anouk
  hint: PHP has to be able to tell the quotes you want printed from the quotes that end the string.
  explanation: Inside double quotes, `\"` prints a quote mark without ending the string. You could also put the mark in single quotes and join the pieces with dots.
