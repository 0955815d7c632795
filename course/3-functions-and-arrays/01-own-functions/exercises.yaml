- slug: order-of-calls
  format: choice
  title: What runs when?
  prompt: What does this script print?
  code: |
    <?php
    function ringBell()
    {
        echo "Ding\n";
    }

    echo "Ready\n";
    ringBell();
  options:
    - { output: "Ready\nDing", correct: true }
    - { output: "Ding\nReady", feedback: 'The body runs at the call, wherever the definition is written.' }
    - { output: "Ding\nReady\nDing", feedback: Defining a function does not run its body. }
    - { output: Ready, feedback: A function can print without returning anything. The last line runs its `echo`. }
  hint: Find the line that calls the function.
  explanation: The definition prints nothing. Line 7 prints "Ready", and then the call on line 8 runs the body once.

- slug: hand-it-back
  format: blank
  title: Hand it back
  prompt: Define a function that turns weeks into days.
  code: |
    <?php
    ___ countDays($weeks)
    {
        ___ $weeks * 7;
    }

    echo countDays(2) + 1;
  blanks: [[function], [return]]
  wrongChips: [echo, define, print]
  output: '15'
  hint: The last line uses the result in a sum, so the result has to reach it.
  explanation: '`function` starts the definition. `return` makes the call stand for 14, and the last line adds 1.'

- slug: fix-postage
  format: fix
  title: The missing postage
  prompt: |
    Make the postage usable in a total.

    `getPostage($grams)` should return 3 for a parcel of up to and including 500 grams, and 7 for a heavier one. It should print nothing.

    Each test case calls your function for you. Only what that call prints is checked.
  cases:
    - { name: A light parcel, call: 'echo 20 + getPostage(120);', output: '23' }
    - { name: Exactly 500 grams, call: 'echo 10 + getPostage(500);', output: '13' }
    - { name: One gram over, call: 'echo 10 + getPostage(501);', output: '17' }
  hint: The caller wants to add the result to a price. What does it receive at the moment?
  explanation: With `return` in place of each `echo`, the number reaches the caller. The first `return` also ends the function, so a light parcel never gets as far as the 7.

- slug: format-duration
  format: write
  title: How long is the film?
  prompt: |
    Write `formatDuration($minutes)`.

    It takes a whole number of minutes and **returns** a string. Under an hour, 45 gives `45 min`. From 60 up, show hours and minutes: 135 gives `2 h 15 min`, and 60 gives `1 h 0 min`.
  cases:
    - { name: A long film, call: 'echo formatDuration(135);', output: 2 h 15 min }
    - { name: A short one, call: 'echo formatDuration(45);', output: 45 min }
    - { name: Exactly an hour, call: 'echo formatDuration(60);', output: 1 h 0 min }
    - { name: Inside a sentence, call: "$text = formatDuration(59);\necho \"Lasts $text\";", output: Lasts 59 min }
  hint: Deal with the short case first. For the other, you need a whole-number division and its remainder.
  explanation: An early `return` covers anything under an hour. After it, `intdiv()` gives the hours and `%` the minutes left over.
