- slug: keys-after-sort
  format: choice
  title: What happens to the keys?
  prompt: What does this script print?
  code: |
    <?php
    $ages = ['Ivo' => 52, 'Zara' => 19];
    sort($ages);
    foreach ($ages as $key => $age) {
        echo "$key: $age\n";
    }
  options:
    - { output: "0: 19\n1: 52", correct: true }
    - { output: "Zara: 19\nIvo: 52", feedback: That is what `asort()` would give. `sort()` does not keep keys. }
    - { output: "Ivo: 52\nZara: 19", feedback: '`sort()` changes the array itself, and it orders by value.' }
    - { output: "1: 19\n0: 52", feedback: The new indexes are given out after sorting. }
  hint: This sorting function is meant for plain lists.
  explanation: '`sort()` orders the values and numbers them from 0, so the names are lost. `asort()` would have kept them.'

- slug: longest-first
  format: blank
  title: Longest river first
  prompt: Sort the rivers from longest to shortest.
  code: |
    <?php
    $rivers = [
        ['name' => 'Rhine', 'km' => 1230],
        ['name' => 'Nile', 'km' => 6650],
        ['name' => 'Seine', 'km' => 777],
    ];
    ___($rivers, fn($a, $b) =>
        ___['km'] <=> ___['km']
    );
    echo $rivers[0]['name'];
  blanks: [[usort], [$b], [$a]]
  wrongChips: [arsort, ksort]
  output: Nile
  hint: Only one of these functions takes a callback. The side that each row is on sets the direction.
  explanation: '`usort()` sorts by your callback, and putting `$b` on the left makes the order descending.'

- slug: fix-top-pages
  format: fix
  title: The most visited pages
  prompt: |
    Return the names of the two busiest pages.

    `getTopPages($visits)` takes an array of `page => visits`. It should return a list of the two page names with the most visits, busiest first, or fewer if there aren't two. At the moment it returns numbers.
  cases:
    - { name: Three pages, call: "echo implode(' ', getTopPages([\n    'faq' => 12,\n    'home' => 90,\n    'shop' => 45,\n]));", output: home shop }
    - { name: The busiest comes last, call: "echo implode(' ', getTopPages([\n    'blog' => 9, 'jobs' => 100,\n]));", output: jobs blog }
    - { name: Only one page, call: "echo getTopPages(['map' => 3])[0];", output: map }
  hint: The direction is right. What has become of the page names by line 5?
  explanation: '`rsort()` replaces the keys with 0, 1 and 2. `arsort()` sorts in the same direction and keeps each name with its count.'

- slug: medal-table
  format: write
  title: The medal table
  prompt: |
    Rank the teams in a medal table.

    Each row has a `'team'` code in capitals and a `'gold'` count. `rankTeams($rows)` returns the rows as a list numbered from 0, with the most golds first. Tied teams go in A to Z order of their codes.
  cases:
    - { name: No ties, call: "$rows = rankTeams([\n    ['team' => 'BRA', 'gold' => 3],\n    ['team' => 'JPN', 'gold' => 20],\n    ['team' => 'KEN', 'gold' => 4],\n]);\nforeach ($rows as $row) {\n    echo $row['team'], \"\\n\";\n}", output: "JPN\nKEN\nBRA" }
    - { name: A tie at the top, call: "$rows = rankTeams([\n    ['team' => 'NOR', 'gold' => 4],\n    ['team' => 'CUB', 'gold' => 2],\n    ['team' => 'IRL', 'gold' => 4],\n]);\nforeach ($rows as $row) {\n    echo $row['team'], \"\\n\";\n}", output: "IRL\nNOR\nCUB" }
    - { name: The winner is at index 0, call: "$rows = rankTeams([\n    ['team' => 'FIJ', 'gold' => 1],\n    ['team' => 'NZL', 'gold' => 10],\n]);\necho $rows[0]['team'];", output: NZL }
    - { name: No teams, call: 'echo count(rankTeams([]));', output: '0' }
  hint: You need two comparisons, running in opposite directions. Sort in one statement and return in another.
  explanation: '`$b[''gold''] <=> $a[''gold'']` puts more golds first. When that gives 0, `?:` moves on to the codes, with `$a` on the left.'

- slug: find-the-median
  format: write
  title: The price in the middle
  prompt: |
    Find the median of some house prices.

    `getMedian($prices)` takes a list of at least one int, in any order. Return the value that is in the middle once they are sorted. With an even number of prices, return the average of the middle two.

    `[9, 1, 4]` gives 4, and `[9, 1, 4, 5]` gives 4.5. It must run without any warnings.
  noWarnings: true
  cases:
    - { name: An odd number, call: 'echo getMedian([900, 180, 240]);', output: '240' }
    - { name: An even number, call: 'echo getMedian([310, 95, 200, 205]);', output: '202.5' }
    - { name: Repeated prices, call: 'echo getMedian([70, 99, 85, 70, 70]);', output: '70' }
    - { name: One house, call: 'echo getMedian([150]);', output: '150' }
  hint: Write down the middle indexes for lists of three and four. How do they relate to half the count? An index has to be a whole number.
  explanation: After `sort()`, half the count rounded down is the middle index. When the count is even, the other middle value is just before it.
