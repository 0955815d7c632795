- slug: on-the-way-back
  format: choice
  title: On the way back
  prompt: What does this script print?
  code: |
    <?php
    function printFloors(int $floor): void
    {
        if ($floor > 0) {
            printFloors($floor - 1);
            echo $floor;
        }
    }

    printFloors(3);
  options:
    - { output: '123', correct: true }
    - { output: '321', feedback: Each call waits for the inner call to finish before it reaches its own `echo`. }
    - { output: '000', feedback: 'Each call has its own `$floor`, and the inner calls don''t change it.' }
    - { output: '0123', feedback: 'With 0 the condition is false, so that call prints nothing.' }
  hint: Which call is the first to reach line 6?
  explanation: The calls go down to 0 before anything is printed. Then they finish in reverse, so 1 prints first and 3 last.

- slug: count-the-files
  format: blank
  title: Count the files
  prompt: Count the files, however deep their folders go.
  code: |
    <?php
    function countFiles(array $items): int
    {
        $total = 0;
        foreach ($items as $item) {
            $total += ___($item)
                ? ___($item)
                : 1;
        }
        return $total;
    }

    echo countFiles(
        ['cv', ['map', ['cat', 'dog']]]
    );
  blanks: [[is_array], [countFiles]]
  wrongChips: [count, is_string, array_sum]
  output: '4'
  hint: An inner array may have arrays inside it too.
  explanation: '`is_array()` spots a folder, and `countFiles()` counts everything in it. Plain `count()` would treat the innermost folder as one file.'

- slug: fix-flatten
  format: fix
  title: Unpack every bag
  prompt: |
    Get everything out of the inner bags.

    `flattenItems($bag)` takes a list of strings and other such lists. It should return one flat list of all the strings, in the order that they are written. At the moment, anything in an inner list goes missing.
  cases:
    - { name: A bag in a bag, call: "$bag = ['hat', ['soap', 'comb'], 'map'];\necho implode(' ', flattenItems($bag));", output: hat soap comb map }
    - { name: Three levels, call: "$bag = [[['ring'], 'key'], 'pen'];\necho implode(' ', flattenItems($bag));", output: ring key pen }
    - { name: Empty bags, call: 'echo count(flattenItems([[], [[]]]));', output: '0' }
  hint: The inner call has an `$items` of its own. What happens to the list that it returns?
  explanation: The inner call's result has to be added to this call's list. Spreading both into a new array does that, and so does a loop that appends each string.

- slug: measure-depth
  format: write
  title: How deep does it go?
  prompt: |
    Measure the depth of a menu.

    `getDepth($menu)` returns how many levels of arrays there are at the deepest point. An array with no arrays in it has depth 1, even when it is empty. `['Tea', ['Green']]` has depth 2.
  cases:
    - { name: A flat menu, call: "echo getDepth(['Tea', 'Cake']);", output: '1' }
    - { name: Two sections side by side, call: "echo getDepth([['Tea'], ['Cake']]);", output: '2' }
    - { name: The deepest comes first, call: "echo getDepth([[[['Chai']]], ['Bun']]);", output: '4' }
    - { name: The deepest comes last, call: "echo getDepth([['Bun'], [['Chai']]]);", output: '3' }
    - { name: An empty menu, call: 'echo getDepth([]);', output: '1' }
  hint: Suppose that you knew the depth of each inner array. Which of those would matter, and what would you add?
  explanation: A menu is one level deeper than its deepest inner array. Keep the largest result of the inner calls, starting from 0, and add 1.
