- slug: wind-warning
  format: choice
  title: Which warning?
  prompt: What does this print?
  code: |
    <?php
    $wind = 95;
    if ($wind > 40) {
        echo "Windy\n";
    } elseif ($wind > 90) {
        echo "Storm\n";
    } else {
        echo "Calm\n";
    }
  options:
    - { output: Windy, correct: true }
    - { output: Storm, feedback: 'PHP takes the first true condition. It does not look for the closest fit.' }
    - { output: "Windy\nStorm", feedback: 'Both are true, but only one branch of a chain runs.' }
  hint: Try the conditions from the top, as PHP does.
  explanation: 95 is over 40, so the first branch runs and the rest are skipped. To report storms, that test would have to come first.

- slug: battery-level
  format: blank
  title: Battery level
  prompt: Complete the chain of three branches.
  code: |
    <?php
    $charge = 8;
    ___ ($charge < 10) {
        echo "Plug in now";
    } ___ ($charge < 30) {
        echo "Getting low";
    } ___ {
        echo "Plenty left";
    }
  blanks: [[if], [elseif], [else]]
  wrongChips: [elif, then, when]
  output: Plug in now
  hint: One keyword opens a chain, one adds a condition, and one takes no condition at all.
  explanation: '`elseif` joins the second test to the first. A second `if` there would print two messages, since 8 is also under 30.'

- slug: fix-greenhouse
  format: fix
  title: The vents never open
  prompt: |
    Repair the greenhouse controller.

    `$mode` and `$degrees` are set for you. When the mode is `"off"`, print `Idle`. Otherwise print `Open` at 28 degrees or more, and `Closed` below that. There are two mistakes.
  cases:
    - { name: Switched off, given: '$mode = "off"; $degrees = 35;', output: Idle }
    - { name: A hot day, given: '$mode = "auto"; $degrees = 35;', output: Open }
    - { name: Exactly 28, given: '$mode = "auto"; $degrees = 28;', output: Open }
    - { name: Just below, given: '$mode = "auto"; $degrees = 27;', output: Closed }
  hint: Look closely at the operator in each condition.
  explanation: '`$mode = "off"` stored a value where it should have compared one. And "28 or more" includes 28, which calls for `>=`.'

- slug: museum-ticket
  format: write
  title: Museum tickets
  prompt: |
    Print the right ticket for a visitor's age.

    The int `$age` is set for you. Print one word:

    - `Free` for anyone under 5
    - `Child` from 5 to 17
    - `Adult` from 18
  cases:
    - { name: Nearly five, given: $age = 4;, output: Free }
    - { name: Just five, given: $age = 5;, output: Child }
    - { name: Seventeen, given: $age = 17;, output: Child }
    - { name: Just eighteen, given: $age = 18;, output: Adult }
    - { name: A grandparent, given: $age = 71;, output: Adult }
  hint: Start with the youngest. Each later branch then has only one limit to check.
  explanation: By the time PHP reaches the second condition, the under-fives have gone, so it needs only the upper limit.

- slug: library-fine
  format: write
  title: An overdue book
  prompt: |
    Work out a library fine.

    Read one line: the number of days for which a book was kept. For 21 days or fewer, print `On time`. Otherwise print the fine, which is 20 cents for each day over 21. If the fine reaches 500 cents or more, add a second line, `Blocked`. There must be no warnings.

    For `46`:

    ```text
    Fine: 500
    Blocked
    ```
  noWarnings: true
  cases:
    - { name: Back early, stdin: "3\n", output: On time }
    - { name: The last free day, stdin: "21\n", output: On time }
    - { name: One day late, stdin: "22\n", output: 'Fine: 20' }
    - { name: Nearly blocked, stdin: "45\n", output: 'Fine: 480' }
    - { name: Just blocked, stdin: "46\n", output: "Fine: 500\nBlocked" }
    - { name: Found under the bed, stdin: "100\n", output: "Fine: 1580\nBlocked" }
  hint: There are two decisions. The second adds a line without replacing the first.
  explanation: An `if` and `else` choose the first line. Blocking comes on top of the fine, so it gets an `if` of its own. That `if` reads the fine, so either set the fine for every book, or put the test inside the `else`.
