- slug: captured-when
  format: choice
  title: Captured when?
  prompt: What does this script print?
  code: |
    <?php
    $word = 'Hola';
    $greetGuest = fn($name) => "$word $name";
    $word = 'Ciao';
    echo $greetGuest('Nia');
  options:
    - { output: Hola Nia, correct: true }
    - { output: Ciao Nia, feedback: 'The value is copied when the function is created, and not when it is called.' }
    - { text: A warning that `$word` is undefined, feedback: An arrow function captures outside variables without `use`. }
  hint: What did `$word` hold when line 3 ran?
  explanation: The arrow function copied "Hola" on line 3. Changing the variable afterwards doesn't affect that copy.

- slug: bring-in-the-rate
  format: blank
  title: Bring in the rate
  prompt: Type the keyword that lets the closure see `$rate`.
  code: |
    <?php
    $rate = 160;
    $getYen = function ($euros) ___ ($rate) {
        return $euros * $rate;
    };
    echo $getYen(5);
  blanks: [[use]]
  output: '800'
  hint: It is a three-letter word that arrow functions don't need.
  explanation: '`use ($rate)` copies the outside variable into the closure.'

- slug: fix-count-matches
  format: fix
  title: Everything matches
  prompt: |
    Count only the values that pass the test.

    `countMatches($values, $test)` should return the number of values for which the callback `$test` returns `true`. At the moment it counts them all.
  cases:
    - { name: Adults, call: "echo countMatches(\n    [12, 40, 18],\n    fn($age) => $age >= 18\n);", output: '2' }
    - { name: One of PHP's functions, call: "echo countMatches(\n    ['7', 'seven', ''],\n    is_numeric(...)\n);", output: '1' }
    - { name: No frost, call: "echo countMatches(\n    [3, 8],\n    fn($degrees) => $degrees < 0\n);", output: '0' }
  hint: A function, taken as a value, is always truthy. Is this one ever run?
  explanation: '`$test` alone is the function itself. `$test($value)` calls it, and gives the answer for that value.'

- slug: run-every-step
  format: write
  title: One step after another
  prompt: |
    Pass some text through a list of functions.

    `applySteps($text, $steps)` takes a string and a list of callbacks. Give the text to the first callback, its result to the second, and so on. Return the final result. With no steps, return the text as it is.
  cases:
    - { name: Trim and capitalise, call: "echo applySteps('  exit ', [\n    trim(...),\n    mb_strtoupper(...),\n]);", output: EXIT }
    - { name: The order matters, call: "echo applySteps('sale', [\n    fn($text) => \"$text!\",\n    fn($text) => \"($text)\",\n]);", output: (sale!) }
    - { name: No steps, call: "echo applySteps('Open', []);", output: Open }
  hint: A loop variable can hold a function. Where should each result go, so that the next round sees it?
  explanation: Inside the loop, `$text = $step($text);` calls the current function and keeps its result for the next.
