- slug: after-return
  format: choice
  lesson: own-functions
  prompt: What does this script print?
  code: |
    <?php
    function getStatus($seats)
    {
        if ($seats > 0) {
            return "Open";
        }
        return "Full";
    }

    echo getStatus(5);
  options:
    - { output: Open, correct: true }
    - { output: OpenFull, feedback: The first `return` that runs ends the function. }
    - { output: Full, feedback: 'A later `return` can''t replace an earlier one, because it is never reached.' }
  explanation: The condition is true, so the function returns "Open" and goes no further.

- slug: unused-result
  format: choice
  lesson: own-functions
  prompt: What does this script print?
  code: |
    <?php
    function addTip($bill)
    {
        return $bill + 2;
    }

    addTip(10);
    echo addTip(addTip(20));
  options:
    - { output: '24', correct: true }
    - { output: '1224', feedback: 'Returning a value does not print it, so line 7 shows nothing.' }
    - { output: '22', feedback: 'The inner call returns 22, which then goes into the outer call.' }
  explanation: The result on line 7 is thrown away. On line 8, the inner call gives 22 and the outer one makes it 24.

- slug: strict-call
  format: choice
  lesson: clear-signatures
  prompt: With `strict_types=1`, which argument does a `float` parameter accept?
  options:
    - { text: '`5`', correct: true }
    - { text: '`"5.0"`', feedback: 'With strict types, a string is refused even if it looks like a number.' }
    - { text: '`null`', feedback: That would need the nullable type `?float`. }
    - { text: '`true`', feedback: A bool is converted only when strict types are off. }
  explanation: An int is accepted as a float. It is the one conversion that strict types allow.

- slug: returns-nothing
  format: blank
  lesson: clear-signatures
  prompt: Complete the signature so that both calls work.
  code: |
    <?php
    function printGate(int___string $gate): ___
    {
        echo "Gate $gate\n";
    }

    printGate(4);
    printGate("B2");
  blanks: [['|'], [void]]
  wrongChips: ['||', '?', string]
  output: "Gate 4\nGate B2"
  explanation: A single `|` joins types into a union. The function prints but returns nothing, so its return type is `void`.

- slug: visible-inside
  format: choice
  lesson: scope-and-references
  prompt: A named function has no parameters. Which of these can it still read?
  options:
    - { text: A constant, correct: true }
    - { text: A variable set above the function, feedback: 'Outside variables are out of scope, wherever they are set.' }
    - { text: A local variable of its caller, feedback: Each call's local variables belong to that call alone. }
    - { text: Another function's `static` variable, feedback: 'A static variable lasts between calls, but it is still local.' }
  explanation: Constants are visible everywhere. A variable belongs to the scope in which it was made.

- slug: static-and-local
  format: choice
  lesson: scope-and-references
  prompt: What does this script print?
  code: |
    <?php
    function addLap(): string
    {
        static $total = 0;
        $today = 0;
        $total++;
        $today++;
        return "$total $today";
    }

    addLap();
    echo addLap();
  options:
    - { output: 2 1, correct: true }
    - { output: 2 2, feedback: '`$today` is an ordinary local, set to 0 on every call.' }
    - { output: 1 1, feedback: A static variable gets its starting value only once. }
  explanation: '`$total` keeps its value from the first call, and `$today` starts again.'

- slug: copied-list
  format: choice
  lesson: lists
  prompt: What does this script print?
  code: |
    <?php
    $monday = ['maths', 'art'];
    $tuesday = $monday;
    $tuesday[] = 'music';
    echo count($monday), ' ';
    echo count($tuesday);
  options:
    - { output: 2 3, correct: true }
    - { output: 3 3, feedback: 'Assigning an array copies it, so `$monday` is not affected.' }
    - { output: 2 1, feedback: Empty brackets append to the list. They don't replace it. }
  explanation: '`$tuesday` starts as a copy of the two subjects, and only the copy gains a third.'

- slug: house-numbers
  format: blank
  lesson: lists
  prompt: Print the last of the even house numbers from 2 to 8.
  code: |
    <?php
    $houses = ___(2, 8, 2);
    echo $houses[___];
  blanks: [[range], ['3']]
  wrongChips: [count, '4', '-1']
  output: '8'
  explanation: '`range(2, 8, 2)` gives 2, 4, 6 and 8. With four elements, the last index is 3.'

- slug: null-value-key
  format: choice
  lesson: keys-and-values
  prompt: "With `$user = ['tel' => null];`, which is `true`?"
  options:
    - { text: "`array_key_exists('tel', $user)`", correct: true }
    - { text: "`isset($user['tel'])`", feedback: '`isset()` is false when the value is `null`.' }
    - { text: '`count($user) === 0`', feedback: A pair with a `null` value still counts. }
  explanation: The key is there, though its value is `null`. Only `array_key_exists()` asks about the key alone.

- slug: unset-leaves-gap
  format: choice
  lesson: keys-and-values
  prompt: What does this script print?
  code: |
    <?php
    $jobs = ['wash', 'dry', 'fold'];
    unset($jobs[1]);
    echo $jobs[1] ?? 'none';
  options:
    - { output: none, correct: true }
    - { output: fold, feedback: '`unset()` does not renumber, so "fold" is still at index 2.' }
    - { output: dry, feedback: 'Index 1 is the second element, and that is the one removed.' }
  explanation: Only the keys 0 and 2 are left, so `??` supplies its fallback.

- slug: unpack-by-key
  format: choice
  lesson: rows-of-data
  prompt: What does this script print?
  code: |
    <?php
    $trip = ['to' => 'Rome', 'from' => 'Bern'];
    ['from' => $start, 'to' => $end] = $trip;
    echo "$start to $end";
  options:
    - { output: Bern to Rome, correct: true }
    - { output: Rome to Bern, feedback: 'When keys are named, their order in the array does not matter.' }
    - { output: from to to, feedback: The variables receive the values. The keys only pick them out. }
  explanation: Each variable gets the value under the key that is written before it.

- slug: group-a-row
  format: choice
  lesson: rows-of-data
  prompt: Which line, inside a loop, collects all the names for each city?
  options:
    - { text: '`$groups[$city][] = $name;`', correct: true }
    - { text: '`$groups[$city] = $name;`', feedback: Each name would replace the one before it for that city. }
    - { text: '`$groups[][$city] = $name;`', feedback: 'That appends a new row each time, so nothing is grouped.' }
    - { text: '`$groups[] = [$city, $name];`', feedback: That makes a flat list of pairs. }
  explanation: The city picks the group, and the empty brackets append to that group's list.

- slug: spread-order
  format: choice
  lesson: array-toolbox
  prompt: What does this script print?
  code: |
    <?php
    $chosen = ['size' => 'L'];
    $usual = ['size' => 'M', 'fit' => 'slim'];
    $shirt = [...$chosen, ...$usual];
    echo implode(' ', $shirt);
  options:
    - { output: M slim, correct: true }
    - { output: L slim, feedback: 'The later value wins, and `$usual` is spread last.' }
    - { output: L M slim, feedback: A string key can appear only once. }
  explanation: Both arrays have a size, and the later one replaces the earlier. To let the choice win, spread the defaults first.

- slug: file-extension
  format: blank
  lesson: array-toolbox
  prompt: Print the file's extension.
  code: |
    <?php
    $parts = ___('.', 'menu.final.pdf');
    echo ___($parts);
  blanks: [[explode], [array_last]]
  wrongChips: [implode, array_first, array_slice]
  output: pdf
  explanation: '`explode()` cuts at every dot, and `array_last()` returns the final piece.'

- slug: three-dots-alone
  format: choice
  lesson: functions-as-values
  prompt: What does `$step = trim(...);` store in `$step`?
  options:
    - { text: The function itself, correct: true }
    - { text: An empty string, feedback: 'With only the dots in its brackets, `trim` is not run.' }
    - { text: A list of trimmed arguments, feedback: The dots spread or gather only when something follows them. }
  explanation: '`trim(...)` makes a closure, which you can call later as `$step($text)`.'

- slug: closure-changes-copy
  format: choice
  lesson: functions-as-values
  prompt: What does this script print?
  code: |
    <?php
    $likes = 5;
    $addLike = function () use ($likes) {
        $likes++;
    };
    $addLike();
    $addLike();
    echo $likes;
  options:
    - { output: '5', correct: true }
    - { output: '7', feedback: That would need `use (&$likes)`. }
    - { output: '6', feedback: Neither call reaches the outside variable. }
  explanation: '`use` takes a copy, so the closure never changes the outside `$likes`.'

- slug: filter-keeps-values
  format: choice
  lesson: transforming-lists
  prompt: What does this script print?
  code: |
    <?php
    $result = array_filter(
        [3, 0, 5],
        fn($count) => $count * 2
    );
    echo implode(' ', $result);
  options:
    - { output: 3 5, correct: true }
    - { output: 6 0 10, feedback: That is what `array_map()` would give. }
    - { output: 6 10, feedback: The callback's result only decides whether an element stays. }
  explanation: 6 and 10 are truthy and 0 is falsy, so the original 3 and 5 are kept.

- slug: pipe-a-word
  format: blank
  lesson: transforming-lists
  prompt: Trim the word, then count its characters.
  code: |
    <?php
    $length = '  piñata '
        ___ trim(...)
        |> mb_strlen(___);
    echo $length;
  blanks: [['|>'], ['...']]
  wrongChips: ['=>', '||', $length]
  output: '6'
  explanation: Each `|>` passes its value to a function, and `mb_strlen(...)` is that function, not yet called.

- slug: order-by-key
  format: blank
  lesson: sorting
  prompt: Put the day's events in order of their hour.
  code: |
    <?php
    $events = [
        13 => 'lunch',
        18 => 'swim',
        9 => 'post',
    ];
    ___($events);
    echo implode(' ', $events);
  blanks: [[ksort]]
  wrongChips: [sort, asort, arsort]
  output: post lunch swim
  explanation: The hours are the keys, so `ksort()` is the one. The others all sort by value.

- slug: tie-break-value
  format: choice
  lesson: sorting
  prompt: What does this script print?
  code: |
    <?php
    echo 7 <=> 7 ?: 'Ana' <=> 'Bo';
  options:
    - { output: '-1', correct: true }
    - { output: '0', feedback: 'The first comparison gives 0, which is falsy, so `?:` uses the second.' }
    - { output: '1', feedback: 'Equal values give 0, and a smaller left side gives -1.' }
  explanation: The numbers tie, so the names decide. Ana comes before Bo, which gives -1.

- slug: matching-price
  format: choice
  lesson: text-patterns
  prompt: Which text matches `/^\d+\.\d{2}\z/`?
  options:
    - { text: '`120.50`', correct: true }
    - { text: '`120,50`', feedback: 'With its backslash, `\.` matches only a full stop.' }
    - { text: '`.50`', feedback: '`\d+` needs at least one digit.' }
    - { text: '`120.505`', feedback: The text must end after exactly two decimals. }
  explanation: The pattern asks for one or more digits, a full stop and two digits, with nothing before or after.

- slug: replace-runs
  format: choice
  lesson: text-patterns
  prompt: What does this script print?
  code: |
    <?php
    $text = 'Flat 12, floor 3';
    echo preg_replace('/\d+/', '#', $text);
  options:
    - { output: 'Flat #, floor #', correct: true }
    - { output: 'Flat ##, floor #', feedback: 'With `+`, a whole run of digits is one match.' }
    - { output: 'Flat #, floor 3', feedback: '`preg_replace()` replaces every match.' }
  explanation: There are two runs of digits, and each becomes one `#`.

- slug: missed-base-case
  format: choice
  lesson: recursion
  prompt: Which call never reaches the base case?
  code: |
    <?php
    function countPairs(int $socks): int
    {
        if ($socks === 0) {
            return 0;
        }
        return 1 + countPairs($socks - 2);
    }
  options:
    - { text: '`countPairs(5)`', correct: true }
    - { text: '`countPairs(0)`', feedback: 'That is the base case, so it returns at once.' }
    - { text: '`countPairs(100)`', feedback: 'It takes fifty more calls, but it does land on 0.' }
  explanation: From 5, the calls go to 3, 1 and -1, stepping over 0. Testing `$socks < 2` would stop them.

- slug: fold-the-paper
  format: choice
  lesson: recursion
  prompt: What does this script print?
  code: |
    <?php
    function countLayers(int $folds): int
    {
        if ($folds <= 0) {
            return 1;
        }
        return 2 * countLayers($folds - 1);
    }

    echo countLayers(3);
  options:
    - { output: '8', correct: true }
    - { output: '1', feedback: 'The base case returns to the call that is waiting for it, which doubles the result.' }
    - { output: '4', feedback: 'It doubles the result of `countLayers(2)`, and not the number 2.' }
  explanation: The base case gives 1, and each of the three waiting calls doubles it, to 2, 4 and 8.
