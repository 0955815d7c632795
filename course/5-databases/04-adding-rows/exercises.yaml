- slug: safe-values
  format: choice
  title: Which one is safe?
  prompt: |
    How should this statement end?

    `$label` comes from a form, and must be stored exactly as it was typed.

    ```sql
    INSERT INTO tags (label) ...
    ```
  options:
    - { text: '`VALUES (?)`, then `execute([$label])`', correct: true }
    - { text: "`VALUES ('?')`, then `execute([$label])`", feedback: 'In quotes, the question mark is ordinary text. The statement has nowhere to put the value.' }
    - { text: "`VALUES ('$label')`, then `execute()`", feedback: 'Calling `prepare()` is no help once the value is already part of the SQL.' }
  hint: The value and the SQL must travel separately.
  explanation: A bare `?` marks the spot, and `execute()` supplies the value as data.

- slug: new-review
  format: blank
  title: Save a review
  prompt: Add the review and print its id.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $insert = $db->___('
        INSERT INTO reviews
        (product_id, customer_id, stars)
        VALUES (?, ?, ?)
    ');
    $insert->___([7, 4, 5]);
    echo $db->___();
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[prepare], [execute], [lastInsertId]]
  wrongChips: [exec, insert, getId]
  output: '6'
  hint: The SQL goes first and the values follow. Then ask the connection what it numbered the row.
  explanation: '`prepare()` returns a statement, `execute()` runs it with the values, and `lastInsertId()` reports the new key.'

- slug: fix-apostrophe
  format: fix
  title: The name that breaks it
  prompt: |
    Make `addCustomer()` safe for any text.

    It adds a `name` and `email` to `customers`, but fails on an apostrophe. Use `prepare()`, so that both are stored exactly as given.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  require: [{ any: [prepare], message: Use `prepare()` with placeholders. }]
  cases:
    - name: A plain name
      call: |
        addCustomer($db, 'Bo', 'bo@a.test');
        printRows($db, 'SELECT name, email
            FROM customers WHERE id > 5');
      output: "Bo | bo@a.test"
    - name: Apostrophes
      call: |
        addCustomer($db, "N'Dri", "n'd@a.test");
        printRows($db, 'SELECT name, email
            FROM customers WHERE id > 5');
      output: "N'Dri | n'd@a.test"
    - name: Double quotes
      call: |
        addCustomer($db, '"Jo"', 'jo@a.test');
        printRows($db, 'SELECT name, email
            FROM customers WHERE id > 5');
      output: "\"Jo\" | jo@a.test"
  hint: No variable should be left inside the SQL string, and nor should the quotes round them.
  explanation: With `VALUES (?, ?)`, the name and address arrive as data, so their quotes mean nothing to SQL.

- slug: add-product
  format: write
  title: Add a product
  prompt: |
    Store a new pen and return its id.

    Finish `addPen()`. Add a row to `products` with the given `name` and `price`, and the `category` `pens`. Return the new row's id as an int.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: A new pen
      call: |
        echo addPen($db, 'Dip pen', 900), "\n";
        printRows($db, 'SELECT name, category,
            price FROM products WHERE id > 8');
      output: "9\nDip pen | pens | 900"
    - name: A name with a quote
      call: |
        addPen($db, "Writer's pen", 1500);
        printRows($db, 'SELECT name, price
            FROM products WHERE id > 8');
      output: "Writer's pen | 1500"
    - name: A gap in the ids
      sql: |
        INSERT INTO products
        VALUES (40, 'Quill', 'pens', 700, 1);
      call: var_dump(addPen($db, 'Marker', 300));
      output: "int(41)"
  hint: Name three columns and leave the id to the database. The connection can tell you which it chose.
  explanation: The insert leaves out `id` and `stock`, so both are filled in for you. `lastInsertId()` is right even when the ids have gaps.

- slug: import-customers
  format: write
  title: Import a mailing list
  prompt: |
    Add many customers and count the new ones.

    Finish `importCustomers()`. Each item of `$people` is a list, `[name, email]`. Add each to the `name` and `email` columns of `customers`.

    `email` is `UNIQUE`. Skip anyone whom the database refuses, and return how many were added. After a refusal, call `$insert->closeCursor()` so that the statement can run again.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Two new people
      call: |
        echo importCustomers($db, [
            ["Ka'iulani", 'kai@example.com'],
            ['Piotr', 'piotr@example.com'],
        ]), "\n";
        printRows($db, 'SELECT name, email
            FROM customers WHERE id > 5');
      output: "2\nKa'iulani | kai@example.com\nPiotr | piotr@example.com"
    - name: One is already a customer
      call: |
        echo importCustomers($db, [
            ['Mei', 'mei@example.com'],
            ['Sana', 'sana@example.com'],
        ]);
      output: '1'
    - { name: An empty list, call: 'echo importCustomers($db, []);', output: '0' }
  hint: A refused row throws an exception. Where must the `try` go for the loop to carry on?
  explanation: The statement is prepared once and executed for each person. A refused row jumps past the line that counts it.
