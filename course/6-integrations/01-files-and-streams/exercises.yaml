- slug: three-writes
  format: choice
  title: Three writes
  prompt: What does this print?
  code: |
    <?php
    $f = 'route.txt';
    file_put_contents($f, 'A');
    file_put_contents($f, 'B');
    file_put_contents($f, 'C', FILE_APPEND);
    echo file_get_contents($f);
  options:
    - { output: BC, correct: true }
    - output: ABC
      feedback: The second write has no flag, so it replaces the `A`.
    - output: C
      feedback: '`FILE_APPEND` keeps what the file already holds.'
    - output: AC
      feedback: PHP doesn't refuse to write over a file that exists.
  hint: Work out what the file holds after each line.
  explanation: A plain write replaces the file, so `B` takes the place of `A`. Only the last write appends.

- slug: read-it-back
  format: blank
  title: Read it back
  prompt: Put the text into the stream, then read it back.
  code: |
    <?php
    $stream = fopen('php://memory', 'w+');
    ___($stream, 'Gate 9');
    ___($stream);
    echo fgets($stream);
  blanks: [[fwrite, fputs, fprintf], [rewind]]
  output: Gate 9
  hint: Where is the stream's position after a write?
  explanation: '`fwrite()` leaves the position at the end. `rewind()` moves it to the start, where `fgets()` finds the text.'

- slug: visitor-book
  format: fix
  title: The forgetful visitor book
  prompt: |
    Keep every visitor's name.

    `addVisitor()` should add the name and a newline to the end of `visitors.txt`. `listVisitors()` should return the file's contents, or `Nobody yet` if there is no file, with no warning.
  noWarnings: true
  cases:
    - name: Two visitors
      call: |
        addVisitor('Imani');
        addVisitor('Piet');
        echo listVisitors();
      output: "Imani\nPiet"
    - name: No file yet
      call: echo listVisitors();
      output: Nobody yet
    - name: A book from yesterday
      files: { visitors.txt: "Zoë\n" }
      call: |
        addVisitor('Kenji');
        echo listVisitors();
      output: "Zoë\nKenji"
  hint: One function lacks a flag. The other reads without asking whether there is anything to read.
  explanation: '`FILE_APPEND` adds to the end and creates a missing file. `is_file()` lets you treat an absent file as an ordinary case.'

- slug: first-line
  format: write
  title: A recipe's title
  prompt: |
    Read the title of a recipe, safely.

    `readTitle(string $name): ?string` returns the trimmed first line of `recipes/NAME.txt`.

    Return `null`, with no warning, if the file is missing or the name is anything other than lower-case letters from a to z.
  noWarnings: true
  files:
    recipes/dal.txt: "Red lentil dal\nRinse the lentils.\n"
    recipes/pho.txt: Beef pho
    private.txt: "The safe's code is 4471\n"
  cases:
    - name: A file of two lines
      call: var_dump(readTitle('dal'));
      output: string(14) "Red lentil dal"
    - name: A file of one line
      call: echo readTitle('pho');
      output: Beef pho
    - name: No such recipe
      call: var_dump(readTitle('pie'));
      output: 'NULL'
    - name: Outside the directory
      call: var_dump(readTitle('../private'));
      output: 'NULL'
    - name: A name with a digit
      files: { recipes/dal2.txt: Unfinished draft }
      call: var_dump(readTitle('dal2'));
      output: 'NULL'
    - name: A name with a capital
      files: { recipes/Stew.txt: Unfinished draft }
      call: var_dump(readTitle('Stew'));
      output: 'NULL'
  hint: Check the whole name with a pattern before you touch the file. One read from a stream gives one line.
  explanation: '`is_file()` alone is no defence, because `recipes/../private.txt` really exists. The pattern keeps dots and slashes out of the path.'
