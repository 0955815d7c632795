- slug: nothing-found
  format: choice
  title: No such customer
  prompt: |
    What does this script print?

    There is no customer 99.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $select = $db->query('
        SELECT name FROM customers
        WHERE id = 99
    ');
    var_dump($select->fetch());
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  options:
    - { output: bool(false), correct: true }
    - { output: 'NULL', feedback: '`null` stands for an empty column in a row that does exist.' }
    - { text: An empty array, feedback: That is what `fetchAll()` returns when nothing matches. }
    - { text: A `PDOException`, feedback: The query is valid. Finding nothing is not a failure. }
  hint: It behaves as `fgets()` does when the input has run out.
  explanation: '`fetch()` returns `false` when there is no row to give, so check before you read a column.'

- slug: missing-comment
  format: blank
  title: Stars without words
  prompt: Find the review that has no `body`.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $select = $db->query('
        SELECT id ___ reviews
        ___ body ___ NULL
    ');
    echo 'Review ', $select->fetchColumn();
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[FROM], [WHERE], [IS]]
  output: Review 3
  hint: Name the table, then start the test. An equals sign never matches an unknown value.
  explanation: '`FROM` names the table and `WHERE body IS NULL` keeps the rows with no text.'

- slug: fix-zero-stock
  format: fix
  title: Sold out or unknown?
  prompt: |
    Tell a sold-out product from an unknown one.

    `getStock()` looks up `stock` in `products` by `name`. It should return the number, even when that is 0, and `null` only when there is no such product.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: In stock, call: "var_dump(getStock($db, 'Diary'));", output: int(8) }
    - name: Sold out
      call: var_dump(getStock($db, "Artist's pad"));
      output: int(0)
    - { name: Unknown, call: "var_dump(getStock($db, 'Stapler'));", output: 'NULL' }
    - name: The last diary has gone
      sql: UPDATE products SET stock = 0;
      call: var_dump(getStock($db, 'Diary'));
      output: int(0)
  hint: Two different results of `fetchColumn()` are falsy. Fetch once, and compare strictly.
  explanation: '`?:` treats 0 and `false` alike. Only `=== false` means that no row was found.'

- slug: names-in-city
  format: write
  title: Who lives there?
  prompt: |
    List the customers in a city.

    Finish `findNames()`. Return a plain list of each `name` in `customers` whose `city` is `$city`, ordered by `name`. If there are none, return an empty array.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Two in Cork
      call: |
        $names = findNames($db, 'Cork');
        echo implode(', ', $names);
      output: "Liam O'Shea, Ravi Nair"
    - name: A city with a quote
      sql: |
        UPDATE customers SET city = 'Xi''an'
        WHERE id IN (3, 4);
      call: |
        $names = findNames($db, "Xi'an");
        echo implode(', ', $names);
      output: "Inês Costa, Mei Tanaka"
    - { name: Nobody there, call: "echo count(findNames($db, 'Oslo'));", output: '0' }
  hint: The city is a value, so it needs a placeholder. One fetch mode gives you a single column as a list.
  explanation: '`fetchAll(PDO::FETCH_COLUMN)` returns the first column of every row, and an empty array when there are none.'

- slug: outside-city
  format: write
  title: Everyone else
  prompt: |
    Find the customers not known to be in a city.

    Finish `findOtherIds()`. Return a list of each `id` in `customers` whose `city` is different from `$city` or is missing, lowest id first.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Outside Cork
      call: |
        $ids = findOtherIds($db, 'Cork');
        echo implode(' ', $ids);
      output: 1 3 4
    - name: A city with a quote
      call: |
        $ids = findOtherIds($db, "L'Aquila");
        echo implode(' ', $ids);
      output: 1 2 3 4 5
    - name: More cities are missing
      sql: |
        UPDATE customers SET city = NULL
        WHERE id > 1;
      call: |
        $ids = findOtherIds($db, 'Lagos');
        echo implode(' ', $ids);
      output: 2 3 4 5
  hint: An unknown city is neither equal to nor different from anything, so it needs a test of its own.
  explanation: '`city <> ?` drops the rows where `city` is NULL. `OR city IS NULL` brings them back.'
