- slug: taxi-fare
  format: choice
  title: Work out the fare
  prompt: What does this script print?
  code: |
    <?php
    $miles = 5;
    $fare = 4 + $miles * 2;
    $fare++;
    echo $fare;
  options:
    - output: '15'
      correct: true
    - output: '19'
      feedback: That adds 4 and 5 first. PHP multiplies before it adds.
    - output: '14'
      feedback: That is the fare after line 3. Line 4 changes it, even with no equals sign.
    - output: '16'
      feedback: The `++` operator has two plus signs, but it adds only one.
  hint: Decide which operator on line 3 goes first, and don't forget line 4.
  explanation: Multiplying comes first, so the fare is 4 + 10, or 14. Then `++` adds one.

- slug: egg-boxes
  format: blank
  title: Count the spare eggs
  prompt: |
    Type the two missing operators.

    Add 9 more eggs to the 20, then find how many are left over after filling boxes of 6. The script should print `5`.
  code: |
    <?php
    $eggs = 20;
    $eggs ___ 9;
    echo $eggs ___ 6;
  blanks: [['+=', '= $eggs +', '= 20 +'], ['%', '%=']]
  output: '5'
  hint: The first operator has to store its result as well as work it out. The second is related to division.
  explanation: After `+=`, there are 29 eggs. Four boxes take 24 of them, and `%` gives the remaining 5.

- slug: fix-average
  format: fix
  title: An impossible average
  prompt: |
    Correct the average mark.

    `$oral` and `$written` are a student's two marks, set for you. Print their average, without rounding. For 60 and 80:

    ```text
    Average: 70
    ```
  cases:
    - { name: Two good marks, given: "$oral = 60;\n$written = 80;", output: 'Average: 70' }
    - { name: Half a mark, given: "$oral = 71;\n$written = 64;", output: 'Average: 67.5' }
    - { name: A missed exam, given: "$oral = 90;\n$written = 0;", output: 'Average: 45' }
  hint: Which of the two marks is being halved at the moment?
  explanation: Division comes before addition, so only `$written` was halved. Brackets make PHP add the marks first.

- slug: bike-hire
  format: write
  title: Price a bike hire
  prompt: |
    Work out the cost of hiring bikes.

    Each bike costs 5 to unlock, plus 3 for every hour. `$bikes` and `$hours` are set for you. For 2 bikes and 4 hours, print:

    ```text
    Cost: 34
    ```
  cases:
    - { name: Two bikes for four hours, given: "$bikes = 2;\n$hours = 4;", output: 'Cost: 34' }
    - { name: One bike for an hour, given: "$bikes = 1;\n$hours = 1;", output: 'Cost: 8' }
    - { name: Returned at once, given: "$bikes = 3;\n$hours = 0;", output: 'Cost: 15' }
    - { name: No bikes, given: "$bikes = 0;\n$hours = 2;", output: 'Cost: 0' }
  hint: Find the cost of one bike first, with its unlocking fee.
  explanation: One bike costs `5 + 3 * $hours`. Store that in a variable or put it in brackets, so that all of it is multiplied by `$bikes`.

- slug: arrival-hour
  format: write
  title: Round the clock
  prompt: |
    Find the hour at which a ship arrives.

    It leaves at the hour `$start` (0 to 23) and sails for `$hours` whole hours. Both are set for you. After 23 the clock goes back to 0. For a start at 22 and 5 hours at sea, print:

    ```text
    Arrives at 3:00
    ```
  cases:
    - { name: Overnight, given: "$start = 22;\n$hours = 5;", output: 'Arrives at 3:00' }
    - { name: The same day, given: "$start = 9;\n$hours = 6;", output: 'Arrives at 15:00' }
    - { name: Exactly midnight, given: "$start = 20;\n$hours = 4;", output: 'Arrives at 0:00' }
    - { name: Several days, given: "$start = 8;\n$hours = 75;", output: 'Arrives at 11:00' }
  hint: Whole days make no difference to a clock. What is left of 27 hours once you take them out?
  explanation: Add the hours, then take the remainder after dividing by 24. The same idea works for anything that goes round in a cycle, such as days of the week.
