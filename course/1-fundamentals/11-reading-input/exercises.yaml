- slug: which-line
  format: choice
  title: Which line is read?
  prompt: What does this print for the input shown?
  code: |
    <?php
    $stop = fgets(STDIN);
    $stop = fgets(STDIN);
    echo trim($stop);
  stdin: "Leeds\nYork\nDurham\n"
  options:
    - output: York
      correct: true
    - output: Leeds
      feedback: The second call does not start again. It reads the next line and replaces the first.
    - output: Durham
      feedback: There are only two calls, so the third line is never read.
    - output: "Leeds\nYork"
      feedback: A plain `=` replaces what `$stop` held. It does not add to it.
  hint: Count the calls, and note what `$stop` holds after each one.
  explanation: The first call reads Leeds. The second reads York and stores it in the same variable. Durham is left unread.

- slug: table-booking
  format: blank
  title: Take a booking
  prompt: |
    Type what is missing to read a booking.

    The input is a name, then a number of guests. The script should print `Farah, table for 4` on one line.
  code: |
    <?php
    $name = ___(fgets(STDIN));
    $guests = (int) fgets(___);
    echo "$name, table for $guests";
  stdin: "Farah\n4\n"
  blanks: [[trim, rtrim, chop, mb_trim, mb_rtrim], [STDIN]]
  output: Farah, table for 4
  hint: The name arrives with something invisible on its end. Both lines come from the same place.
  explanation: Without `trim()`, the name keeps its line ending and splits the sentence. Reading `STDIN` a second time gives the next line.

- slug: fix-boarding-pass
  format: fix
  title: A muddled boarding pass
  prompt: |
    Repair the boarding pass.

    The input has two lines: a city, which may have stray spaces around it, and then a gate number. The script has two mistakes. For `Lima` and `12`, print:

    ```text
    Lima: gate 12
    ```
  cases:
    - { name: A flight to Lima, stdin: "Lima\n12\n", output: 'Lima: gate 12' }
    - { name: Two words, stdin: "Addis Ababa\n3\n", output: 'Addis Ababa: gate 3' }
    - { name: Stray spaces, stdin: "  Hanoi \n 40\n", output: 'Hanoi: gate 40' }
  hint: Which line of the input does the first call get? When that is right, look at where the output breaks.
  explanation: Lines are read in the order in which they arrive, so the city has to be read first. It also needs `trim()` to lose its spaces and line ending.

- slug: days-of-food
  format: write
  title: How long will it last?
  prompt: |
    Work out how long a bag of pet food lasts.

    Read three lines: the pet's name, the grams in the bag, and the grams eaten each day (at least 1). Both numbers are whole. Print the name without stray spaces, and the number of **full** days.

    For `Pablo`, `2000` and `300`:

    ```text
    Days for Pablo: 6
    ```
  cases:
    - { name: Some food left over, stdin: "Pablo\n2000\n300\n", output: 'Days for Pablo: 6' }
    - { name: An exact fit, stdin: "Miso\n1500\n50\n", output: 'Days for Miso: 30' }
    - { name: Stray spaces, stdin: "  Big Ted \n 900 \n400\n", output: 'Days for Big Ted: 2' }
    - { name: Less than a day, stdin: "Luna\n80\n250\n", output: 'Days for Luna: 0' }
  hint: Read each line into its own variable before you calculate. Part of a day does not count.
  explanation: Trim the name, cast the two numbers, and let `intdiv()` count the full days. Reading first and printing last keeps each step easy to check.

- slug: fabric-order
  format: write
  title: Fabric by the metre
  prompt: |
    Price a length of fabric.

    Read two lines: the length in metres, which may have a decimal point, and the price of one metre in whole cents. Print the cost, rounded to the nearest cent.

    For `2.5` and `899`:

    ```text
    2248 cents
    ```
  cases:
    - { name: Two and a half metres, stdin: "2.5\n899\n", output: 2248 cents }
    - { name: Whole metres, stdin: "3\n1200\n", output: 3600 cents }
    - { name: Rounds down, stdin: "0.25\n1001\n", output: 250 cents }
    - { name: Nothing cut, stdin: "0\n750\n", output: 0 cents }
  hint: The two lines need different casts, or the half metre will vanish.
  explanation: Reading the length with `(float)` keeps its fraction. Multiply first, then round once to get whole cents.
