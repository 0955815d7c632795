- slug: what-runs
  format: choice
  title: Which lines run?
  prompt: What does this script print?
  code: |
    <?php
    // echo "Yoga\n";
    echo "Judo\n"; // Hall 2
    echo "Dance\n";
  options:
    - output: "Judo\nDance"
      correct: true
    - output: "Yoga\nJudo\nDance"
      feedback: The first `echo` comes after `//`, so it is part of a comment.
    - output: Dance
      feedback: A comment starts at `//`. Code before it on the same line still runs.
    - text: Nothing
      feedback: A `//` comment ends with its line. The lines below it run as usual.
  hint: On each line, cover everything from the two slashes onwards.
  explanation: PHP skips from `//` to the end of that line. That removes the yoga statement and the note about the hall, and leaves two statements to run.

- slug: long-note
  format: blank
  title: Hide a long note
  prompt: |
    Turn the two-line note into one comment.

    Only `Use the side door` should be printed.
  code: |
    <?php
    ___ The front steps are being
       painted until Friday. ___
    echo "Use the side door";
  blanks: [['/*'], ['*/']]
  wrongChips: ['//', '<!--', '-->']
  output: Use the side door
  hint: You need the kind of comment that has both an opening and a closing mark.
  explanation: Everything between `/*` and `*/` is skipped, however many lines it covers. A `//` would hide only the first line.

- slug: fix-museum-board
  format: fix
  title: Follow the error
  prompt: |
    Repair the museum's board.

    The script has two mistakes. Run it, read the message, fix one and run it again. It should print:

    ```text
    Floor 1: Fossils
    Floor 2: Maps
    Floor 3: Clocks
    ```
  printOnly: true
  cases:
    - name: All three floors
      output: |
        Floor 1: Fossils
        Floor 2: Maps
        Floor 3: Clocks
  hint: PHP reports one parse error at a time. If the line it names looks right, read the line above.
  explanation: Line 2 had no semicolon, which PHP noticed on line 3. Once that was fixed, it could read far enough to find the misspelt `echo` on line 4.

- slug: soup-of-the-day
  format: write
  title: Change the menu
  prompt: |
    Swap the soup for a salad.

    The soup has sold out. Stop its line from running (a comment keeps it for tomorrow), then add a statement so that the script prints:

    ```text
    Lunch
    Salad
    ```
  printOnly: true
  cases:
    - name: Today's menu
      output: |
        Lunch
        Salad
  hint: Two characters at the start of a line make PHP skip it. Give the new statement a line of its own.
  explanation: With `//` in front, the soup statement is a comment. The new `echo` must go on another line, or it would be part of the comment too.
