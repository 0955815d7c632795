- slug: skip-and-stop
  format: choice
  title: Skip and stop
  prompt: What does this print?
  code: |
    <?php
    for ($i = 1; $i <= 5; $i++) {
        if ($i === 2) {
            continue;
        }
        if ($i === 4) {
            break;
        }
        echo "[$i]";
    }
  options:
    - { output: '[1][3]', correct: true }
    - { output: '[1][3][5]', feedback: '`break` ends the whole loop, so 5 never gets a round.' }
    - { output: '[1][2][3]', feedback: '`continue` goes to the next round, and not to the next line.' }
    - { output: '[1][3][4]', feedback: '`break` leaves at once, before that round''s `echo`.' }
  hint: For each number, ask whether PHP gets as far as the `echo`.
  explanation: Round 2 is skipped, and round 4 ends the loop before it prints.

- slug: open-the-lock
  format: blank
  title: A two-dial padlock
  prompt: Stop trying as soon as the lock opens.
  code: |
    <?php
    for ($i = 1; $i <= 3; $i++) {
        for ($j = 1; $j <= 2; $j++) {
            echo "$i$j ";
            if ("$i$j" === "21") {
                ___;
            }
        }
    }
    echo "Open";
  blanks: [[break 2]]
  wrongChips: [break, continue 2, exit]
  output: 11 12 21 Open
  hint: Both loops must end, and the last line must still run.
  explanation: '`break 2` leaves both loops. A plain `break` would go on to try 31 and 32, and `exit` would never print Open.'

- slug: fix-playlist
  format: fix
  title: The playlist cuts out
  prompt: |
    Play the right songs from a playlist.

    Print each line of the input, but skip blank lines and those that start with `#`. Stop reading at a line that says `end`. Always finish with `Done`.
  cases:
    - { name: A note in the list, stdin: "Tides\n# slow one\nEmber\n", output: "Tides\nEmber\nDone" }
    - { name: A blank line, stdin: "\nNorth\n", output: "North\nDone" }
    - { name: An early end, stdin: "Kites\nend\nEncore\n", output: "Kites\nDone" }
    - { name: A song called 0, stdin: "0\nSong #2\n", output: "0\nSong #2\nDone" }
  hint: Both conditions are right, but each one stops more than it should.
  explanation: '`continue` skips a single line. `break` ends the reading and, unlike `exit`, still lets the script print Done.'

- slug: load-the-ferry
  format: write
  title: Load the ferry
  prompt: |
    Load a ferry from the queue of vehicles.

    Each line is a weight in whole tonnes. Skip any line that is not all digits after trimming. The ferry holds **at most** 20 tonnes. Stop at the first vehicle that does not fit, since nobody may jump the queue. Print the weight on board, as in `Load: 17`.
  cases:
    - { name: Room for everyone, stdin: "2\n12\n3\n", output: 'Load: 17' }
    - { name: Exactly full, stdin: "15\n5\n1\n", output: 'Load: 20' }
    - { name: No jumping the queue, stdin: "12\n9\n2\n", output: 'Load: 12' }
    - { name: Lines to skip, stdin: "4\n2 bikes\n\n-1\n6\n", output: 'Load: 10' }
    - { name: The first is too heavy, stdin: "21\n3\n", output: 'Load: 0' }
  hint: Find out whether a vehicle fits before you add it to the load.
  explanation: '`continue` passes over a bad line, and `break` closes the ramp. Only a vehicle that gets past both is added.'

- slug: league-fixtures
  format: write
  title: Home and away
  prompt: |
    List the fixtures for a league.

    The int `$teams` is set for you, and the teams are numbered from 1. Each team hosts every other team once, and never plays itself. Print one game a line, in order of the home team and then the away team. For 3 teams:

    ```text
    1 v 2
    1 v 3
    2 v 1
    2 v 3
    3 v 1
    3 v 2
    ```
  cases:
    - { name: Three teams, given: $teams = 3;, output: "1 v 2\n1 v 3\n2 v 1\n2 v 3\n3 v 1\n3 v 2" }
    - { name: Two teams, given: $teams = 2;, output: "1 v 2\n2 v 1" }
    - { name: Four teams, given: $teams = 4;, output: "1 v 2\n1 v 3\n1 v 4\n2 v 1\n2 v 3\n2 v 4\n3 v 1\n3 v 2\n3 v 4\n4 v 1\n4 v 2\n4 v 3" }
  hint: First print every pair with one loop inside another. Then leave out the pairs that make no sense.
  explanation: The outer loop picks the home team and the inner loop the visitors. `continue` skips the round in which they are the same.
