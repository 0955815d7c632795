- slug: which-floor
  format: choice
  title: Which floor?
  prompt: What does this print?
  code: |
    <?php
    $floor = "1";
    echo match ($floor) {
        0 => "Lobby",
        1 => "Toys",
        default => "Offices",
    };
  options:
    - { output: Offices, correct: true }
    - { output: Toys, feedback: 'A `switch` would say so, but the string `"1"` is not identical to the int 1.' }
    - { output: ToysOffices, feedback: '`match` gives one result and never falls through.' }
    - { text: An `UnhandledMatchError`, feedback: 'That happens only when there is no `default` arm.' }
  hint: Look at the type of `$floor`.
  explanation: '`match` is strict, so a string fits neither int arm and `default` supplies the result.'

- slug: file-kinds
  format: blank
  title: Sort the downloads
  prompt: Type the missing keyword and symbol.
  code: |
    <?php
    $extension = "png";
    echo ___ ($extension) {
        "jpg", "png" ___ "Picture",
    };
  blanks: [[match], ['=>']]
  output: Picture
  hint: The symbol has two characters, and points from the values to their result.
  explanation: '`match` produces a value for `echo`. Its one arm lists two extensions, and `=>` leads to their shared result.'

- slug: fix-quiz-rank
  format: fix
  title: Everyone gets bronze
  prompt: |
    Repair the ranks in a pub quiz.

    The int `$score` is set for you. Print `Gold` from 90, `Silver` from 70, `Bronze` from 50, and `None` below that. Keep the `match`.
  require: [{ any: [match], message: Keep the `match`. }]
  cases:
    - { name: Just gold, given: $score = 90;, output: Gold }
    - { name: Nearly gold, given: $score = 89;, output: Silver }
    - { name: Just silver, given: $score = 70;, output: Silver }
    - { name: Nearly silver, given: $score = 69;, output: Bronze }
    - { name: Just bronze, given: $score = 50;, output: Bronze }
    - { name: No rank, given: $score = 49;, output: None }
  hint: Which arm does 90 meet first? And which arm does 49 fit?
  explanation: The first true arm wins, so the thresholds must run from highest to lowest. A `default` gives low scores a result too.

- slug: days-in-month
  format: write
  title: Days in a month
  prompt: |
    Use `match` to print the number of days in a month.

    Read one line: the month's number, from 1 to 12, perhaps with a zero in front. Month 2 has 28 days. Months 4, 6, 9 and 11 have 30, and the rest have 31. Print only the number.
  require: [{ any: [match], message: Use `match`. }]
  cases:
    - { name: January, stdin: "1\n", output: '31' }
    - { name: February, stdin: "02\n", output: '28' }
    - { name: April, stdin: "4\n", output: '30' }
    - { name: June, stdin: "6\n", output: '30' }
    - { name: September, stdin: "09\n", output: '30' }
    - { name: November, stdin: "11\n", output: '30' }
    - { name: December, stdin: "12\n", output: '31' }
  hint: Three arms are enough. Make sure that the input has the same type as their values.
  explanation: The cast makes the input an int. One arm lists the four 30-day months, and `default` saves listing the other seven.
