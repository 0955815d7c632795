- slug: no-match
  format: choice
  title: Deleting twice
  prompt: |
    What does this script print?

    Customer 1 has written two reviews.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $delete = $db->prepare('
        DELETE FROM reviews
        WHERE customer_id = ?
    ');
    $delete->execute([1]);
    echo $delete->rowCount(), ' ';
    $delete->execute([1]);
    echo $delete->rowCount();
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  options:
    - { output: 2 0, correct: true }
    - { output: 1 1, feedback: '`DELETE` removes every matching row at once.' }
    - { output: 3 3, feedback: '`rowCount()` counts the rows affected, not the rows that remain.' }
    - { text: '`2`, then a `PDOException`', feedback: Matching no rows is not an error. }
  hint: What is left for the second run to match?
  explanation: The first run removes both reviews. The second succeeds too, but affects no rows.

- slug: mark-sent
  format: blank
  title: The parcel has gone
  prompt: Mark order 3 as sent.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $change = $db->prepare('
        ___ orders ___ status = ?
        WHERE id = ?
    ');
    $change->execute(['sent', 3]);
    echo $change->___(), ' order sent';
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[UPDATE], [SET], [rowCount]]
  wrongChips: [INSERT, VALUES, fetchColumn]
  output: 1 order sent
  hint: The row already exists, and this kind of statement has no rows to fetch.
  explanation: '`UPDATE` names the table, `SET` gives the new value, and `rowCount()` confirms that one row matched.'

- slug: fix-owner-check
  format: fix
  title: Not your review
  prompt: |
    Stop customers from editing each other's reviews.

    `editReview()` should change the `body` of a row in `reviews` only if its `customer_id` is `$userId`. It returns whether a row was changed.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: The owner
      call: |
        var_dump(editReview($db, 2, 2, "It's A5"));
        printRows($db, 'SELECT body FROM reviews
            WHERE customer_id = 2');
      output: "bool(true)\nIt's A5\nNULL"
    - name: Somebody else
      call: |
        var_dump(editReview($db, 1, 3, 'Bad'));
        printRows($db, 'SELECT body FROM reviews
            WHERE id = 1');
      output: "bool(false)\nA joy to write with"
    - { name: Another owner, call: "var_dump(editReview($db, 4, 3, 'OK'));", output: bool(true) }
    - { name: No such review, call: "var_dump(editReview($db, 99, 1, 'Hi'));", output: bool(false) }
  hint: One parameter is never used. Both the SQL and the list of values need it.
  explanation: With `AND customer_id = ?`, a stranger's request matches no row, so nothing changes and the count is 0.

- slug: cancel-order
  format: write
  title: Cancel, if it's not too late
  prompt: |
    Let a customer delete an unpaid order.

    Finish `cancelOrder()`. Delete the row of `orders` with this `id`, but only if its `customer_id` is `$userId` and its `status` is `new`. Return whether it was deleted.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: The customer's new order
      call: |
        var_dump(cancelOrder($db, 5, 2));
        printRows($db, 'SELECT id FROM orders');
      output: "bool(true)\n1\n2\n3\n4"
    - { name: Already sent, call: 'var_dump(cancelOrder($db, 2, 2));', output: bool(false) }
    - name: Somebody else's order
      call: |
        var_dump(cancelOrder($db, 4, 2));
        printRows($db, 'SELECT id FROM orders');
      output: "bool(false)\n1\n2\n3\n4\n5"
    - name: Paid a moment ago
      sql: UPDATE orders SET status = 'paid';
      call: var_dump(cancelOrder($db, 5, 2));
      output: bool(false)
  hint: You don't need to read the order first. One statement can hold all three tests.
  explanation: The id, owner and status are all tested in the `WHERE`, so the order can't be paid for between the check and the delete.

- slug: cut-price
  format: write
  title: A sale with a floor
  prompt: |
    Cut the prices in one category.

    Finish `cutPrices()`. Take `$cents` off the `price` of each row of `products` in this `category`. Leave a product alone unless it costs more than `$cents`. Return the number of products changed.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Every ink
      call: |
        echo cutPrices($db, 'ink', 100), "\n";
        printRows($db, "SELECT name, price FROM
            products WHERE category = 'ink'");
      output: "2\nBlue ink | 700\nSepia ink | 800"
    - name: The gel pen would be free
      call: |
        echo cutPrices($db, 'pens', 250), "\n";
        printRows($db, "SELECT name, price FROM
            products WHERE category = 'pens'");
      output: "2\nFountain pen | 2150\nGel pen | 250\nBrush pen | 400"
    - name: A category with a quote
      sql: |
        UPDATE products SET category = 'kids'''
        WHERE id = 5;
      call: echo cutPrices($db, "kids'", 50);
      output: '1'
    - { name: An unknown category, call: "echo cutPrices($db, 'glue', 50);", output: '0' }
  hint: The amount appears twice, once in the sum and once in the test.
  explanation: '`SET price = price - ?` works from each row''s own price, and `AND price > ?` protects the cheap ones.'
