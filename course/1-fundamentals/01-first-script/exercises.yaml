- slug: read-a-script
  format: choice
  title: Read your first script
  prompt: What does this script print?
  code: |
    <?php
    echo "Good morning";
  options:
    - output: Good morning
      correct: true
    - output: '"Good morning"'
      feedback: The quotes only mark where the text begins and ends. They are not printed.
    - output: Good morning;
      feedback: The semicolon is outside the quotes. It ends the statement and is not printed.
    - output: echo Good morning
      feedback: The word `echo` is the instruction to print. PHP follows it and does not show it.
  hint: Some of the line is meant for PHP, and some for the person reading the output.
  explanation: An `echo` statement prints what is between the quotes, and nothing else.

- slug: finish-the-statement
  format: blank
  title: Finish the statement
  prompt: |
    Complete the statement.

    It should print `We are open`.
  code: |
    <?php
    ___ "We are open"___
  blanks: [[echo, print], [';']]
  wrongChips: [say, show, '.']
  output: We are open
  hint: Start with the instruction that prints, and finish with the mark that ends a statement.
  explanation: The word `echo` prints the text, and the semicolon tells PHP that the statement is complete.

- slug: fix-sign
  format: fix
  title: Untangle the sign
  prompt: |
    Put each message on its own line.

    The two messages run together. Change the script so that it prints:

    ```text
    Gone to lunch
    Back at two
    ```
  printOnly: true
  cases:
    - name: Two lines
      output: |
        Gone to lunch
        Back at two
  hint: PHP starts a new line only when the text tells it to. Which two characters do that?
  explanation: A `\n` at the end of the first text, inside the quotes, moves the output to a new line before the second message is printed.

- slug: ferry-notice
  format: write
  title: Write a ferry notice
  prompt: |
    Print a notice for the harbour.

    Use `echo` to print these two lines. Match the capital letters too:

    ```text
    Next ferry
    Pier 4
    ```
  printOnly: true
  require:
    - any: [echo, print]
      message: Print the notice with `echo`, after the opening tag `<?php`.
  cases:
    - name: The notice
      output: |
        Next ferry
        Pier 4
  hint: Try one statement for each line. Each needs an instruction, text in quotes and an ending.
  explanation: Two `echo` statements do it, with `\n` to end the first line. So does a single one, `echo "Next ferry\nPier 4";`.
