- slug: how-many-rounds
  format: choice
  title: How many lines?
  prompt: What does this print for the input shown?
  code: |
    <?php
    $count = 0;
    while (fgets(STDIN) !== false) {
        $count++;
    }
    echo $count;
  stdin: "7\n0\n\n9\n"
  options:
    - { output: '4', correct: true }
    - { output: '1', feedback: 'A line holding 0 is a string, and no string is identical to `false`.' }
    - { output: '2', feedback: A blank line is not the end of the input. }
    - { output: '3', feedback: Nothing here skips the blank line. It gets a round like any other. }
  hint: When exactly does `fgets()` return `false`?
  explanation: '`fgets()` returns `false` only when nothing is left. The zero and the blank line both count.'

- slug: number-the-list
  format: blank
  title: Number the list
  prompt: Type what is missing to number every line.
  code: |
    <?php
    $number = 0;
    while (($line = ___(STDIN)) !== ___) {
        $number++;
        echo "$number. $line";
    }
  stdin: "rice\nlimes\n"
  blanks: [[fgets], ['false']]
  output: "1. rice\n2. limes"
  hint: Which function reads a line, and what does it return when there are none left?
  explanation: The loop stores each line and stops at `false`. The lines keep their own endings, so the `echo` needs no `\n`.

- slug: fix-season-goals
  format: fix
  title: The season ends early
  prompt: |
    Count the goals of a whole season.

    Each line holds the goals from one game, which may be 0. There are no blank lines, but there may be no games. The script has two mistakes. For the lines `2`, `0` and `3`, print:

    ```text
    Games: 3, goals: 5
    ```
  cases:
    - { name: A goalless game, stdin: "2\n0\n3\n", output: 'Games: 3, goals: 5' }
    - { name: Goals in every game, stdin: "1\n4\n", output: 'Games: 2, goals: 5' }
    - { name: Ending on a zero, stdin: "6\n0", output: 'Games: 2, goals: 6' }
    - { name: No games yet, stdin: '', output: 'Games: 0, goals: 0' }
  hint: Why does the loop stop at a zero? Then check whether the total really runs.
  explanation: The trimmed `"0"` was falsy and ended the loop, so compare the untouched line with `false`. The total also needs `+=`, since `=` keeps only the last game.

- slug: best-trading-day
  format: write
  title: The best day's trade
  prompt: |
    Find a market stall's best day.

    Each line is one day's profit, a whole number that may be zero or negative. There are no blank lines. Print the largest, as in `Best: 120`, or `No days` if there is no input.
  cases:
    - { name: Best in the middle, stdin: "45\n120\n80\n", output: 'Best: 120' }
    - { name: Losses all week, stdin: "-30\n-12\n-5\n", output: 'Best: -5' }
    - { name: Breaking even, stdin: "0\n-8\n", output: 'Best: 0' }
    - { name: A single day, stdin: "9\n", output: 'Best: 9' }
    - { name: No input, stdin: '', output: No days }
  hint: Choose a first value that cannot be mistaken for a profit, and test for it strictly.
  explanation: Starting at `null` lets the first day become the best, however bad it was. If it is still `null` after the loop, there were no lines.

- slug: average-rating
  format: write
  title: The average rating
  prompt: |
    Work out a recipe's average rating.

    Each line holds a whole number from 0 to 5, or is blank. Ignore blank lines. Print the average with one decimal place, as in `4.3 stars`, or `Not rated` if there are no numbers.
  cases:
    - { name: Three ratings, stdin: "5\n4\n4\n", output: 4.3 stars }
    - { name: A blank line, stdin: "5\n\n3\n", output: 4.0 stars }
    - { name: Zero is a rating, stdin: "0\n0\n", output: 0.0 stars }
    - { name: Only blank lines, stdin: "\n\n", output: Not rated }
  hint: Keep two numbers as you read, and check one of them before you divide.
  explanation: Count and add up only the lines that are not `""` after trimming. Test the count before dividing, because a sum of 0 may be real.
