- slug: which-is-true
  format: choice
  lesson: comparing-values
  prompt: Which comparison is true?
  options:
    - { text: '`"8" !== 8`', correct: true }
    - { text: '`8.0 === 8`', feedback: 'A float is never identical to an int, even of the same size.' }
    - { text: '`"Oslo" === "oslo"`', feedback: Capitals count when strings are compared. }
    - { text: '`8 < 8`', feedback: '`<` leaves out the boundary.' }
  explanation: A string and an int are different types, so they are not identical.

- slug: stored-answer
  format: choice
  lesson: comparing-values
  prompt: What does this script print?
  code: |
    <?php
    $litres = 4;
    $isLow = $litres < 5;
    $litres = 40;
    var_dump($isLow);
  options:
    - { output: bool(true), correct: true }
    - { output: bool(false), feedback: The comparison ran on line 3. It is not run again when `$litres` changes. }
    - { output: int(4), feedback: 'PHP compares first and assigns last, so the bool is stored.' }
  explanation: '`$isLow` holds the answer as it was on line 3, when there were 4 litres.'

- slug: separate-ifs
  format: choice
  lesson: making-decisions
  prompt: What does this script print?
  code: |
    <?php
    $spent = 120;
    $points = 0;
    if ($spent > 50) {
        $points += 1;
    }
    if ($spent > 100) {
        $points += 5;
    }
    echo $points;
  options:
    - { output: '6', correct: true }
    - { output: '1', feedback: 'That would need `elseif`. A separate `if` is always tested.' }
    - { output: '5', feedback: 'The first block runs as well, and `+=` keeps its point.' }
  explanation: These are two separate decisions, and both conditions are true.

- slug: assignment-in-condition
  format: choice
  lesson: making-decisions
  prompt: What does this script print?
  code: |
    <?php
    $role = "guest";
    if ($role = "editor") {
        echo "Welcome, $role";
    } else {
        echo "No entry, $role";
    }
  options:
    - { output: 'Welcome, editor', correct: true }
    - { output: 'No entry, guest', feedback: 'That would need `===`. Count the equals signs.' }
    - { output: 'Welcome, guest', feedback: The condition has overwritten `$role`. }
    - { text: A parse error, feedback: 'An assignment is allowed in a condition, so PHP says nothing.' }
  explanation: A single `=` stores `"editor"`, and that text then counts as true.

- slug: short-circuit-or
  format: choice
  lesson: combining-conditions
  prompt: What happens when you run this script?
  code: |
    <?php
    $guests = 0;
    if ($guests === 0 || 8 / $guests > 1) {
        echo "Enough cake";
    } else {
        echo "Bake more";
    }
  options:
    - { output: Enough cake, correct: true }
    - { output: Bake more, feedback: 'One true side is enough for `||`.' }
    - { text: A `DivisionByZeroError`, feedback: 'The left side is true, so PHP never runs the division.' }
  explanation: '`||` short-circuits. Once its left side is true, the right side is skipped.'

- slug: teen-range
  format: blank
  lesson: combining-conditions
  prompt: Make the test true only for ages 13 to 19.
  code: |
    <?php
    $age = 25;
    var_dump($age >= 13 ___ $age <= 19);
  blanks: [['&&']]
  wrongChips: ['||', '!', ',']
  output: bool(false)
  explanation: A number is inside a range only when it meets both limits. With `||`, every age would pass.

- slug: negative-is-truthy
  format: choice
  lesson: truthy-and-falsy
  prompt: What does this script print?
  code: |
    <?php
    $balance = -20;
    $note = " ";
    var_dump((bool) $balance);
    var_dump(empty($note));
  options:
    - { output: "bool(true)\nbool(false)", correct: true }
    - { output: "bool(false)\nbool(false)", feedback: 'The only falsy int is 0. Negative numbers are truthy.' }
    - { output: "bool(true)\nbool(true)", feedback: '`empty()` does not trim, and a space is truthy.' }
  explanation: Neither -20 nor a single space is on the short list of falsy values.

- slug: loose-versions
  format: choice
  lesson: truthy-and-falsy
  prompt: Why is `"1.10" == "1.1"` true?
  options:
    - { text: Both are compared as numbers, correct: true }
    - { text: Both strings are truthy, feedback: 'So are `"a"` and `"b"`, yet those are not equal.' }
    - { text: One string starts with the other, feedback: '`"teapot" == "tea"` is false. Something else is going on.' }
  explanation: When both strings are numeric, `==` compares their values as numbers. Use `===` to compare them as text.

- slug: fill-in-once
  format: choice
  lesson: choosing-a-value
  prompt: What does this script print?
  code: |
    <?php
    $copies = null;
    $copies ??= 0;
    $copies ??= 5;
    echo $copies;
  options:
    - { output: '0', correct: true }
    - { output: '5', feedback: '`??=` replaces only `null` or a missing value. Zero stays.' }
    - { text: Nothing, feedback: 'Line 3 stores a value, so `$copies` is no longer `null`.' }
  explanation: Line 3 replaces `null` with 0. The variable is then set, so line 4 leaves it alone.

- slug: shorten-isset
  format: choice
  lesson: choosing-a-value
  prompt: 'Which means the same as `isset($page) ? $page : 1`?'
  options:
    - { text: '`$page ?? 1`', correct: true }
    - { text: '`$page ?: 1`', feedback: 'This also replaces 0, and warns if `$page` does not exist.' }
    - { text: '`$page || 1`', feedback: 'In PHP, `||` always gives a bool.' }
  explanation: '`??` keeps its left side whenever `isset()` would be true for it.'

- slug: check-a-temperature
  format: blank
  lesson: checking-input
  prompt: Choose the check that accepts this temperature.
  code: |
    <?php
    $typed = "-18.5";
    echo ___($typed) ? "OK" : "Refused";
  blanks: [[is_numeric]]
  wrongChips: [ctype_digit, is_int, empty]
  output: OK
  explanation: '`is_numeric()` allows a sign and a decimal point. `ctype_digit()` allows neither, and `is_int()` refuses every string.'

- slug: offset-of-first
  format: choice
  lesson: checking-input
  prompt: What does this script print?
  code: |
    <?php
    var_dump(strpos("+44 20", "+"));
  options:
    - { output: int(0), correct: true }
    - { output: int(1), feedback: Offsets count from 0. }
    - { output: bool(true), feedback: 'That is what `str_contains()` returns. `strpos()` says where.' }
    - { output: bool(false), feedback: 'That would mean there is no `+` in the text.' }
  explanation: The plus sign is at offset 0, which is why you compare the result with `!== false`.

- slug: loose-case
  format: choice
  lesson: switch
  prompt: What does this script print?
  code: |
    <?php
    switch ("03") {
        case 3:
            echo "Number";
            break;
        case "03":
            echo "Text";
            break;
        default:
            echo "Neither";
    }
  options:
    - { output: Number, correct: true }
    - { output: Text, feedback: '`switch` compares with `==`, so an earlier case fits first.' }
    - { output: NumberText, feedback: The first `break` leaves the switch. }
  explanation: '`"03" == 3` is true, and a switch starts at the first case that fits.'

- slug: no-case-fits
  format: choice
  lesson: switch
  prompt: What does a `switch` with no `default` do if no case fits?
  options:
    - { text: 'Nothing, and the script goes on', correct: true }
    - { text: It stops the script with an error, feedback: '`match` does that, but `switch` stays silent.' }
    - { text: It runs the last case, feedback: 'Only `default` catches the values that are left.' }
  explanation: PHP finds nowhere to start, so it carries on after the closing brace.

- slug: no-arm-fits
  format: choice
  lesson: match
  prompt: What happens when you run this script?
  code: |
    <?php
    $light = "amber";
    echo match ($light) {
        "red" => "Stop",
        "green" => "Go",
    };
  fails: true
  options:
    - { text: It stops with an error, correct: true }
    - { text: It ends quietly with no output, feedback: 'A `switch` would, but `match` has to produce a value.' }
    - { output: Go, feedback: 'The last arm is not a fallback unless it says `default`.' }
  explanation: No arm fits and there is no `default`, so PHP stops with an `UnhandledMatchError`.

- slug: conditions-as-arms
  format: blank
  lesson: match
  prompt: What belongs in the brackets?
  code: |
    <?php
    $km = 4;
    echo match (___) {
        $km < 2 => "Walk",
        $km < 10 => "Cycle",
        default => "Train",
    };
  blanks: [['true']]
  wrongChips: [$km, 'false', '1']
  output: Cycle
  explanation: Each condition gives a bool, and you want the first that is identical to `true`. The int in `$km` would fit neither.

- slug: body-runs-first
  format: choice
  lesson: while-loops
  prompt: What does this script print?
  code: |
    <?php
    $tries = 5;
    do {
        $tries++;
    } while ($tries < 3);
    echo $tries;
  options:
    - { output: '6', correct: true }
    - { output: '5', feedback: '`do ... while` runs its body once before the first test.' }
    - { text: 'Nothing, as the loop never ends', feedback: '`6 < 3` is false, and a false condition ends the loop.' }
  explanation: The body runs once and makes 6. The condition is then false.

- slug: never-exactly-zero
  format: choice
  lesson: while-loops
  prompt: |
    Which condition makes an endless loop?

    `$fuel` starts at 10, and the body of a `while` loop is `$fuel -= 3;`.
  options:
    - { text: '`$fuel !== 0`', correct: true }
    - { text: '`$fuel >= 0`', feedback: This becomes false at -2. }
    - { text: '`$fuel > 100`', feedback: 'This is false at once, so the body never runs.' }
    - { text: '`$fuel !== 1`', feedback: 'The fuel goes 10, 7, 4, 1, and the loop ends there.' }
  explanation: The fuel jumps from 1 to -2, so it is never exactly 0.

- slug: count-the-stars
  format: choice
  lesson: for-loops
  prompt: How many stars does this print?
  code: |
    <?php
    for ($i = 0; $i <= 4; $i++) {
        echo "*";
    }
  options:
    - { text: Five, correct: true }
    - { text: Four, feedback: 'Both 0 and 4 get a round. Four stars would need `<`.' }
    - { text: Three, feedback: The loop includes both its start and its boundary. }
  explanation: There are rounds for 0, 1, 2, 3 and 4. Starting at 0 with `<=` is a common way to be off by one.

- slug: last-character
  format: blank
  lesson: for-loops
  prompt: Print the first and last letters.
  code: |
    <?php
    $city = "Quito";
    $length = strlen($city);
    echo $city[___], $city[___];
  blanks: [['0'], [$length - 1]]
  wrongChips: ['1', $length]
  output: Qo
  explanation: Offsets run from 0 to one less than the length.

- slug: lowest-from-zero
  format: choice
  lesson: reading-every-line
  prompt: What does this print for the input shown?
  code: |
    <?php
    $lowest = 0;
    while (($line = fgets(STDIN)) !== false) {
        if ((int) $line < $lowest) {
            $lowest = (int) $line;
        }
    }
    echo $lowest;
  stdin: "8\n3\n5\n"
  options:
    - { output: '0', correct: true }
    - { output: '3', feedback: 'That was the aim, but 3 is not less than the starting value.' }
    - { output: '5', feedback: 'A line is stored only if it is less than `$lowest`.' }
  explanation: No line is below 0, so the starting value survives. Start at `null` and let the first line replace it.

- slug: missing-inner-brackets
  format: choice
  lesson: reading-every-line
  prompt: What does this print for the input shown?
  code: |
    <?php
    while ($line = fgets(STDIN) !== false) {
        echo get_debug_type($line);
    }
  stdin: "42\n"
  options:
    - { output: bool, correct: true }
    - { output: string, feedback: That would need brackets round the assignment. }
    - { output: int, feedback: '`fgets()` never returns an int, and nothing here casts.' }
  explanation: Without the inner brackets, PHP compares first and stores the answer, `true`, in `$line`.

- slug: inner-break
  format: choice
  lesson: steering-loops
  prompt: What does this script print?
  code: |
    <?php
    for ($day = 1; $day <= 2; $day++) {
        for ($i = 1; $i <= 3; $i++) {
            if ($i === 2) {
                break;
            }
            echo "[$day-$i]";
        }
    }
  options:
    - { output: '[1-1][2-1]', correct: true }
    - { output: '[1-1]', feedback: 'That would need `break 2`. The outer loop carries on.' }
    - { output: '[1-1][1-3][2-1][2-3]', feedback: 'That is what `continue` would print.' }
  explanation: '`break` ends only the inner loop, which starts afresh on the second day.'

- slug: skip-even-numbers
  format: blank
  lesson: steering-loops
  prompt: Deliver only to the odd house numbers.
  code: |
    <?php
    for ($door = 1; $door <= 5; $door++) {
        if ($door % 2 === 0) {
            ___;
        }
        echo "[$door]";
    }
  blanks: [[continue]]
  wrongChips: [break, exit, continue 2]
  output: '[1][3][5]'
  explanation: '`continue` skips the rest of the round, and the step still moves on to the next door.'
