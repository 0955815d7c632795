- slug: quoted-number
  format: choice
  title: Name the type
  prompt: What does this script print?
  code: |
    <?php
    $distance = "42.2";
    echo get_debug_type($distance);
  options:
    - output: string
      correct: true
    - output: float
      feedback: Without its quotes, `42.2` would be a float. With them it is text.
    - output: int
      feedback: An int is a whole number, written with no quotes and no decimal point.
    - output: '42.2'
      feedback: The function returns the name of the type, and leaves the value out.
  hint: Look at everything to the right of the equals sign, punctuation included.
  explanation: Anything in quotes is a string, however much it looks like a number.

- slug: pick-the-values
  format: blank
  title: Pick the right values
  prompt: |
    Give each variable the right type.

    The script should print:

    ```text
    int(2)
    bool(false)
    NULL
    ```
  code: |
    <?php
    $bags = ___;
    $hasPaid = ___;
    $seat = ___;
    var_dump($bags, $hasPaid, $seat);
  blanks: [['2'], ['false'], ['null']]
  wrongChips: ['"2"', '2.0', '"false"', '0']
  output: |
    int(2)
    bool(false)
    NULL
  hint: Quotes and decimal points both change the type of a value.
  explanation: A bare `2` is an int, while `"2"` is a string and `2.0` is a float. The words `false` and `null` are written without quotes.

- slug: fix-type-report
  format: fix
  title: Catch the answer
  prompt: |
    Make the report show the type.

    `$reading` comes from a weather station and is set for you. The script should name its type. For 18.5, it should print:

    ```text
    Type: float
    ```
  cases:
    - { name: A temperature, given: $reading = 18.5;, output: 'Type: float' }
    - { name: A whole number, given: $reading = 1013;, output: 'Type: int' }
    - { name: A wind direction, given: '$reading = "NW";', output: 'Type: string' }
    - { name: No reading, given: $reading = null;, output: 'Type: null' }
  hint: The function hands back an answer on line 2. What happens to that answer?
  explanation: A returned value is lost unless you store it or print it. Assigning it to `$type` keeps it for the next line.

- slug: inspect-an-answer
  format: write
  title: Inspect a survey answer
  prompt: |
    Show what a variable really holds.

    `$answer` is set for you. On the first line, print only the name of its type. On the second, show its type and value as `var_dump()` does. For `"7"`:

    ```text
    string
    string(1) "7"
    ```
  cases:
    - name: A digit in quotes
      given: $answer = "7";
      output: |
        string
        string(1) "7"
    - { name: A number, given: $answer = 7;, output: "int\nint(7)" }
    - { name: A box left unticked, given: $answer = false;, output: "bool\nbool(false)" }
    - { name: A skipped question, given: $answer = null;, output: "null\nNULL" }
  hint: One of this lesson's functions prints by itself. The other needs help, and does not end the line.
  explanation: The name that `get_debug_type()` returns needs an `echo` and a `"\n"`. `var_dump()` does its own printing, so it is a statement by itself.
