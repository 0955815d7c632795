- slug: car-wash
  format: choice
  title: Through the car wash
  prompt: What does this print?
  code: |
    <?php
    switch ("plus") {
        case "deluxe":
            echo "Soak\n";
        case "plus":
            echo "Foam\n";
        case "basic":
            echo "Rinse\n";
            break;
        default:
            echo "Unknown\n";
    }
  options:
    - { output: "Foam\nRinse", correct: true }
    - { output: Foam, feedback: 'A new `case` label does not stop PHP. It takes a `break`.' }
    - { output: "Soak\nFoam\nRinse", feedback: PHP starts at the case that fits and skips those above it. }
    - { output: "Foam\nRinse\nUnknown", feedback: 'The `break` leaves the switch before `default`.' }
  hint: Find where PHP starts, then look for what stops it.
  explanation: PHP starts at `"plus"`, falls through into `"basic"`, and leaves at the `break`.

- slug: recycling-bin
  format: blank
  title: Which bin?
  prompt: Complete the switch.
  code: |
    <?php
    $item = "jar";
    switch ($item) {
        ___ "jar":
            echo "Glass";
            ___;
        ___:
            echo "General";
    }
    echo " bin";
  blanks: [[case], [break], [default]]
  wrongChips: [else, exit, if]
  output: Glass bin
  hint: The last line still has to run after the switch.
  explanation: '`case` names a value, `break` leaves the switch without ending the script, and `default` takes everything else.'

- slug: fix-medal-points
  format: fix
  title: Gold is worth one point
  prompt: |
    Give each medal its proper points.

    The string `$medal` is set for you. `gold` is worth 5, `silver` 3, `bronze` 1 and anything else 0. Keep the `switch`, and print the result as in `Points: 5`.
  require: [{ any: [switch], message: Keep the `switch`. }]
  cases:
    - { name: Gold, given: '$medal = "gold";', output: 'Points: 5' }
    - { name: Silver, given: '$medal = "silver";', output: 'Points: 3' }
    - { name: Bronze, given: '$medal = "bronze";', output: 'Points: 1' }
    - { name: No medal, given: '$medal = "";', output: 'Points: 0' }
  hint: Follow a gold medal line by line. How many times is `$points` assigned?
  explanation: Each case fell through and overwrote the points of the one before. A `break` after each keeps the first value.

- slug: music-player
  format: write
  title: Player controls
  prompt: |
    Use a `switch` to handle a music player's buttons.

    The string `$button` and the int `$track` are set for you.

    - `next` and `skip` both add 1 to the track.
    - `reset` sets it to 1.
    - Any other button prints the line `Unknown`.

    Always finish with a line such as `Track 4`.
  require: [{ any: [switch], message: Use a `switch`. }]
  cases:
    - { name: Next, given: '$button = "next"; $track = 3;', output: Track 4 }
    - { name: Skip, given: '$button = "skip"; $track = 9;', output: Track 10 }
    - { name: Reset, given: '$button = "reset"; $track = 7;', output: Track 1 }
    - { name: Another button, given: '$button = "eject"; $track = 2;', output: "Unknown\nTrack 2" }
  hint: Two labels can share one set of statements. Print the track only once.
  explanation: Stacked labels handle `next` and `skip` together. The last `echo` sits after the switch, so it runs for every button.
