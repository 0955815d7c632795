- slug: doubling-cells
  format: choice
  title: Doubling up
  prompt: What does this print?
  code: |
    <?php
    $cells = 3;
    while ($cells < 20) {
        $cells *= 2;
    }
    echo $cells;
  options:
    - { output: '24', correct: true }
    - { output: '12', feedback: '12 is still under 20, so there is one more round.' }
    - { output: '20', feedback: The condition decides whether to go on. It does not cap the value. }
    - { output: '6', feedback: 'An `if` would stop there, but `while` goes back and tests again.' }
  hint: Write down `$cells` each time the condition is tested.
  explanation: The value goes 3, 6, 12, 24. Only at 24 is the condition false.

- slug: launch-countdown
  format: blank
  title: Countdown
  prompt: Complete the countdown.
  code: |
    <?php
    $seconds = 3;
    ___ ($seconds ___ 0) {
        echo "$seconds ";
        $seconds--;
    }
    echo "Go!";
  blanks: [[while], ['>']]
  wrongChips: [if, '>=', '<']
  output: 3 2 1 Go!
  hint: The condition says when to keep going. Should there be a round for zero?
  explanation: '`while` repeats for 3, 2 and 1. At 0, `$seconds > 0` is false and the loop ends.'

- slug: fix-van-trips
  format: fix
  title: One trip too many
  prompt: |
    Stop the removal van from driving empty.

    The int `$boxes` is set for you, and may be 0. The van takes up to 12 boxes a trip. Print the trips needed, as in `Trips: 2`. There are two mistakes. You may use either form of `while` loop.
  require: [{ any: [while], message: Keep a `while` loop. }]
  cases:
    - { name: A few boxes, given: $boxes = 5;, output: 'Trips: 1' }
    - { name: Two full loads, given: $boxes = 24;, output: 'Trips: 2' }
    - { name: One box more, given: $boxes = 25;, output: 'Trips: 3' }
    - { name: Nothing to move, given: $boxes = 0;, output: 'Trips: 0' }
  hint: Check what the condition says about 0 boxes, and when it is first tested.
  explanation: '`>= 0` sent the van out with nothing left to move. And `do ... while` always makes one trip, so the test belongs at the top.'

- slug: training-plan
  format: write
  title: A training plan
  prompt: |
    Use a `while` loop to follow a swimmer's training.

    She swims 1 length on day 1, 2 lengths on day 2, and so on, until her total is **at least** `$goal`. That int is set for you, and may be 0. Print the days taken and the total. For a goal of 8:

    ```text
    Days: 4
    Total: 10
    ```
  require: [{ any: [while], message: Use a `while` loop. }]
  cases:
    - { name: Past the goal, given: $goal = 8;, output: "Days: 4\nTotal: 10" }
    - { name: Exactly on the goal, given: $goal = 15;, output: "Days: 5\nTotal: 15" }
    - { name: One length more, given: $goal = 16;, output: "Days: 6\nTotal: 21" }
    - { name: A goal of zero, given: $goal = 0;, output: "Days: 0\nTotal: 0" }
  hint: The number of the day is also the number of lengths to add.
  explanation: While the total is under the goal, move on a day and add that day's number. With a goal of 0, the body never runs.

- slug: digit-sum
  format: write
  title: Add up the digits
  prompt: |
    Work out a check number for a ticket.

    The int `$number` is set for you, and is 0 or more. Use a `while` loop to add up its digits, and print only the sum, with no warnings. For 4072, that is `13`.
  require: [{ any: [while], message: Use a `while` loop. }]
  noWarnings: true
  cases:
    - { name: Four digits, given: $number = 4072;, output: '13' }
    - { name: One digit, given: $number = 9;, output: '9' }
    - { name: Zeros at the end, given: $number = 1000;, output: '1' }
    - { name: Zero, given: $number = 0;, output: '0' }
  hint: Divide 4072 by 10. What is the remainder, and what does `intdiv()` leave?
  explanation: '`% 10` gives the last digit, and `intdiv($number, 10)` removes it. The number shrinks in every round, so the loop is sure to end.'
