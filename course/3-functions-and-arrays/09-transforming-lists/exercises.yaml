- slug: what-find-returns
  format: choice
  title: What is found?
  prompt: What does this script print?
  code: |
    <?php
    $tables = [2, 4, 8, 6];
    echo array_find(
        $tables,
        fn($seats) => $seats >= 5
    );
  options:
    - { output: '8', correct: true }
    - { output: '6', feedback: 'The search stops at the first match, even if a closer one comes later.' }
    - { output: '2', feedback: 'That is the index of the match. `array_find()` returns the element.' }
    - { output: '1', feedback: 'The callback returns `true`, but `array_find()` returns the element that passed.' }
  hint: Try the callback on each element from the left.
  explanation: 2 and 4 fail the test. 8 passes, so it is returned and 6 is never looked at.

- slug: filter-then-map
  format: blank
  title: Keep, then convert
  prompt: Drop the rest days, then turn hours into minutes.
  code: |
    <?php
    $worked = ___(
        [2, 0, 3],
        fn($hours) => $hours > 0
    );
    $minutes = ___(
        fn($hours) => $hours * 60,
        $worked
    );
    echo implode(' ', $minutes);
  blanks: [[array_filter], [array_map]]
  wrongChips: [array_find, array_reduce, array_values]
  output: 120 180
  hint: One callback answers yes or no, and the other makes a new value.
  explanation: '`array_filter()` keeps 2 and 3, and `array_map()` multiplies each of them by 60.'

- slug: fix-waiting-list
  format: fix
  title: A gap in the queue
  prompt: |
    Close the gap when someone leaves.

    `removeName($queue, $name)` should return the queue without that name, as a list numbered from 0. The right people are removed, but the others don't move up.
  cases:
    - { name: The first person leaves, call: "$queue = ['Mia', 'Tom', 'Cruz'];\necho removeName($queue, 'Mia')[0];", output: Tom }
    - { name: Someone in the middle, call: "$queue = ['Mia', 'Tom', 'Cruz'];\nprint_r(removeName($queue, 'Tom'));", output: "Array\n(\n    [0] => Mia\n    [1] => Cruz\n)" }
    - { name: Not in the queue, call: "echo removeName(['Olu'], 'Zed')[0];", output: Olu }
  hint: Print the result with `print_r()` and look at the keys.
  explanation: '`array_filter()` leaves every element under its old key. Passing the result through `array_values()` makes it a list again.'

- slug: names-in-stock
  format: write
  title: What is in stock?
  prompt: |
    List the products that can be ordered.

    Each row of `$products` has a `'name'` and a `'stock'` count. `listProducts($products)` returns the names of those with stock above 0, in their original order, as a list numbered from 0. Use `array_filter()`.
  require: [{ any: [array_filter], message: Choose the rows with `array_filter()`. }]
  cases:
    - { name: One is sold out, call: "print_r(listProducts([\n    ['name' => 'Mug', 'stock' => 0],\n    ['name' => 'Jug', 'stock' => 6],\n    ['name' => 'Cup', 'stock' => 1],\n]));", output: "Array\n(\n    [0] => Jug\n    [1] => Cup\n)" }
    - { name: All sold out, call: "echo count(listProducts([\n    ['name' => 'Vase', 'stock' => 0],\n]));", output: '0' }
    - { name: No products, call: 'echo count(listProducts([]));', output: '0' }
  hint: Choose the rows while they still have their stock counts. Take the names afterwards.
  explanation: After filtering, `array_column()` takes the names and numbers them from 0. `array_map()` followed by `array_values()` works too.

- slug: make-initials
  format: write
  title: Initials for an avatar
  prompt: |
    Turn a name into its initials.

    `getInitials($name)` takes words separated by single spaces. Return the first character of each word, in capitals, with nothing between them. `'émile zola'` gives `ÉZ`. Use `array_map()`.
  require: [{ any: [array_map], message: Take each word's first character with `array_map()`. }]
  cases:
    - { name: Three words, call: "echo getInitials('Ngozi Ada Eze');", output: NAE }
    - { name: An accent, call: "echo getInitials('émile zola');", output: ÉZ }
    - { name: One word, call: "echo getInitials('Björk');", output: B }
  hint: Go from text to a list, change every element, and go back to text. Accents need the `mb_` functions.
  explanation: '`explode()` makes the words, `array_map()` cuts each down with `mb_substr()`, and `implode()` joins them with an empty separator.'
