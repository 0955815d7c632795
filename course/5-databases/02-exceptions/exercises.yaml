- slug: follow-the-throw
  format: choice
  title: Follow the throw
  prompt: What does this script print?
  code: |
    <?php
    try {
        echo 'wash ';
        throw new RuntimeException('leak');
        echo 'spin ';
    } catch (RuntimeException $error) {
        echo 'beep ';
    } finally {
        echo 'unlock';
    }
  options:
    - { output: wash beep unlock, correct: true }
    - { output: wash beep spin unlock, feedback: PHP never returns to a `try` block after leaving it. }
    - { output: wash beep, feedback: '`finally` runs after a failure too.' }
    - { output: wash leak unlock, feedback: The message is printed only if you ask for it with `getMessage()`. }
  hint: Which lines does the jump pass over, and which block always runs?
  explanation: The `throw` skips the rest of the `try`. The `catch` runs next, and `finally` runs last.

- slug: sold-out
  format: blank
  title: Report a full house
  prompt: Raise the exception, then print its message.
  code: |
    <?php
    try {
        ___ new RuntimeException(
            'Sold out'
        );
    } ___ (RuntimeException $error) {
        echo $error->___();
    }
  blanks: [[throw], [catch], [getMessage]]
  wrongChips: [return, finally, getLine]
  output: Sold out
  hint: Making an exception object does nothing until you send it on its way.
  explanation: '`throw` sends the object to the matching `catch`, where `getMessage()` returns the text it was made with.'

- slug: fix-date-import
  format: fix
  title: Keep the import going
  prompt: |
    Carry on after a bad date.

    `$dates` is a list of strings, set for you. Print one line for each: its weekday, or `Bad date`. At present the script gives up at the first bad one.
  cases:
    - { name: Bad date first, given: "$dates = ['dunno', '2026-05-01'];", output: "Bad date\nFriday" }
    - { name: All good, given: "$dates = ['2026-05-02', '2026-05-03'];", output: "Saturday\nSunday" }
    - { name: All bad, given: "$dates = ['dunno', 'whenever'];", output: "Bad date\nBad date" }
  hint: An exception abandons the whole `try` block. How much is inside that block now?
  explanation: With the `try` inside the loop, an exception ends only the current round.

- slug: spend-points
  format: write
  title: Refuse to overspend
  prompt: |
    Guard a loyalty card's balance.

    Finish `spendPoints()`, which returns the points left. If `$cost` is more than `$balance`, throw a `RuntimeException` that gives the shortfall, as in `Short by 20`.
  cases:
    - { name: Enough points, call: 'echo spendPoints(100, 30);', output: '70' }
    - { name: Every last point, call: 'echo spendPoints(45, 45);', output: '0' }
    - name: Twenty short
      call: |
        try {
            spendPoints(30, 50);
        } catch (RuntimeException $error) {
            echo 'No: ', $error->getMessage();
        }
      output: 'No: Short by 20'
    - name: An empty card
      call: |
        try {
            spendPoints(0, 1);
        } catch (RuntimeException $error) {
            echo 'No: ', $error->getMessage();
        }
      output: 'No: Short by 1'
  hint: Deal with the failure first. The catching is the caller's job.
  explanation: A `throw` leaves the function at once, so the `return` below it is reached only when there are enough points.
