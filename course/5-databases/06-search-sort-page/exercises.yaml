- slug: which-rows
  format: choice
  title: Skip some, take some
  prompt: |
    What does this script print?

    The products have the ids 1 to 8.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $ids = $db->query('
        SELECT id FROM products
        ORDER BY id LIMIT 2 OFFSET 3
    ')->fetchAll(PDO::FETCH_COLUMN);
    echo implode(' ', $ids);
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  options:
    - { output: 4 5, correct: true }
    - { output: 3 4, feedback: 'The offset is how many rows to skip, so the third row is skipped too.' }
    - { output: 3 4 5, feedback: '`LIMIT` is the number to take, and `OFFSET` the number to skip.' }
    - { output: 5 6, feedback: 'The offset counts rows. It is not a page number.' }
  hint: The skipping happens before the taking.
  explanation: '`OFFSET 3` passes over ids 1 to 3, and `LIMIT 2` takes the next two.'

- slug: dearest-pen
  format: blank
  title: The dearest pen
  prompt: Find the most expensive product ending in "pen".
  code: |
    <?php
    require __DIR__ . '/db.php';
    $select = $db->prepare('
        SELECT name FROM products
        WHERE name ___ ?
        ORDER BY price ___ LIMIT 1
    ');
    $select->execute([___]);
    echo $select->fetchColumn();
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[LIKE], [DESC], ["'%pen'"]]
  wrongChips: ['=', DOWN, "'pen%'"]
  output: Fountain pen
  hint: The wildcard goes where the unknown part of the name is.
  explanation: "`LIKE` with `'%pen'` allows anything before the word, and `DESC` puts the highest price first."

- slug: fix-injection
  format: fix
  title: Close the hole
  prompt: |
    Repair an SQL injection.

    `searchNames()` should return each `name` in `products` that contains `$term`, in name order. Use `prepare()`, so that quotes in the term are treated as text.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  require: [{ any: [prepare], message: Use `prepare()` with a placeholder. }]
  cases:
    - name: An ordinary search
      call: |
        $names = searchNames($db, 'ink');
        echo implode(', ', $names);
      output: "Blue ink, Sepia ink"
    - name: An apostrophe
      call: |
        $names = searchNames($db, "t's");
        echo implode(', ', $names);
      output: "Artist's pad"
    - name: An injection finds nothing
      call: |
        $term = "z' OR 1 = 1 --";
        echo count(searchNames($db, $term));
      output: '0'
  hint: The placeholder replaces the whole pattern, with its quotes and wildcards.
  explanation: The SQL says `LIKE ?`, and `"%$term%"` is passed to `execute()`. Nothing that the visitor types is read as SQL.

- slug: sort-menu
  format: write
  title: A safe sort menu
  prompt: |
    Return the first three products in a chosen order.

    Finish `listTopThree()`, which returns a list of `name` values from `products`. `$sort` comes from a visitor:

    - `price`: lowest `price` first
    - `stock`: highest `stock` first
    - anything else: by `name`

    Settle ties by `name`, from A to Z.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: By price, with a tie
      call: |
        $names = listTopThree($db, 'price');
        echo implode(', ', $names);
      output: "Gel pen, Brush pen, Notebook"
    - name: By stock, with a tie
      sql: |
        UPDATE products SET stock = 40
        WHERE name = 'Diary';
      call: |
        $names = listTopThree($db, 'stock');
        echo implode(', ', $names);
      output: "Gel pen, Diary, Notebook"
    - name: Not on the menu
      call: |
        $names = listTopThree($db, 'id DESC');
        echo implode(', ', $names);
      output: "Artist's pad, Blue ink, Brush pen"
  hint: Use `$sort` to choose between strings of your own. It should never reach the SQL itself.
  explanation: A `match` turns the choice into one of three fixed orderings, and its `default` arm handles anything unexpected.

- slug: order-history
  format: write
  title: Page through orders
  prompt: |
    Return one page of orders, newest first.

    Finish `getPageIds()`. Return a list of `id` values from `orders`, highest first, with `$size` to a page. Pages start at 1, and a page past the end is an empty array.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: The first page, call: "$ids = getPageIds($db, 1, 2);\necho implode(' ', $ids);", output: 5 4 }
    - { name: The second page, call: "$ids = getPageIds($db, 2, 2);\necho implode(' ', $ids);", output: 3 2 }
    - { name: A short last page, call: "$ids = getPageIds($db, 2, 4);\necho implode(' ', $ids);", output: '1' }
    - { name: Past the end, call: 'echo count(getPageIds($db, 9, 2));', output: '0' }
  hint: How many rows come before page 1? And before page 2?
  explanation: '`LIMIT` takes the size and `OFFSET` takes `($page - 1) * $size`. On MySQL, bind both with `PDO::PARAM_INT`.'
