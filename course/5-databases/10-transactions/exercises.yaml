- slug: what-survives
  format: choice
  title: What survives?
  prompt: |
    What does this script print?

    The table starts with five reviews.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $delete = $db->prepare('
        DELETE FROM reviews WHERE id = ?');
    $delete->execute([1]);
    $db->beginTransaction();
    $delete->execute([2]);
    $delete->execute([3]);
    $db->rollBack();
    printRows($db, '
        SELECT COUNT(*) FROM reviews');
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  options:
    - { output: '4', correct: true }
    - { output: '5', feedback: The first delete was saved before the transaction began. }
    - { output: '3', feedback: 'A rollback undoes the whole transaction, not only its last statement.' }
    - { output: '2', feedback: 'Deletes can be rolled back, like any other change to rows.' }
  hint: Which of the deletes are inside the transaction?
  explanation: Reviews 2 and 3 come back. Review 1 was deleted outside the transaction, so it has gone for good.

- slug: keep-then-undo
  format: blank
  title: Keep one, undo one
  prompt: Keep the first price rise and undo the second.
  code: |
    <?php
    require __DIR__ . '/db.php';
    // A notebook starts at 650.
    $raise = $db->prepare('UPDATE products
        SET price = price + ? WHERE id = 1');
    $db->beginTransaction();
    $raise->execute([50]);
    $db->___();
    $db->___();
    $raise->execute([5000]);
    $db->___();
    printRows($db, 'SELECT price
        FROM products WHERE id = 1');
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[commit], [beginTransaction], [rollBack]]
  output: '700'
  hint: Each rise has a transaction of its own, and the two end differently.
  explanation: '`commit()` saves the 50 and ends the first transaction. The second needs its own `beginTransaction()` before it can be rolled back.'

- slug: fix-exchange
  format: fix
  title: Half an exchange
  prompt: |
    Make an exchange all or nothing.

    `exchangeItem()` puts one product back into `stock` and takes another out. If the second is sold out, the update throws and the function returns `false`, but the first change stays. Use a transaction, and leave none open.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  require: [{ any: [beginTransaction], message: Start a transaction with `beginTransaction()`. }]
  cases:
    - name: Notebook for fountain pen
      call: |
        var_dump(exchangeItem($db, 1, 2));
        printRows($db, 'SELECT name, stock
            FROM products WHERE id IN (1, 2)');
      output: "bool(true)\nNotebook | 41\nFountain pen | 4"
    - name: The pad is sold out
      call: |
        var_dump(exchangeItem($db, 1, 4));
        printRows($db, 'SELECT name, stock
            FROM products WHERE id IN (1, 4)');
      output: "bool(false)\nNotebook | 40\nArtist's pad | 0"
    - name: No transaction is left open
      call: |
        exchangeItem($db, 3, 6);
        var_dump($db->inTransaction());
      output: bool(false)
  hint: Three lines are missing. One goes before the work, and one before each `return`.
  explanation: Begin before the `try`, commit after both updates, and roll back in the `catch`.

- slug: receive-delivery
  format: write
  title: Book in a delivery
  prompt: |
    Add a whole delivery to stock, or none of it.

    Finish `addDelivery()`. `$items` maps each product's name to a quantity. The starter prepares the update to `products`.

    If any name is unknown, undo everything and return `false`. Otherwise commit and return `true`.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Every name is known
      call: |
        var_dump(addDelivery($db, [
            'Diary' => 2, "Artist's pad" => 6,
        ]));
        printRows($db, 'SELECT name, stock
            FROM products WHERE id IN (4, 7)');
      output: "bool(true)\nArtist's pad | 6\nDiary | 10"
    - name: The second is unknown
      call: |
        var_dump(addDelivery($db, [
            'Diary' => 2, 'Glue' => 9,
            'Notebook' => 1,
        ]));
        printRows($db, 'SELECT name, stock
            FROM products WHERE id IN (1, 7)');
      output: "bool(false)\nNotebook | 40\nDiary | 8"
    - name: No transaction is left open
      call: |
        addDelivery($db, ['Glue' => 1]);
        addDelivery($db, ['Diary' => 1]);
        var_dump($db->inTransaction());
      output: bool(false)
  hint: An unknown name doesn't throw. How else can you tell that an update found no row?
  explanation: A `rowCount()` of 0 reveals the unknown name. Rolling back before the `return` undoes the earlier items.

- slug: transaction-helper
  format: write
  title: Write it once
  prompt: |
    Run any function inside a transaction.

    Finish `runTransaction()`. Call `$work()` in a transaction and commit. If it throws anything at all, roll back and throw the same thing again.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: The work succeeds
      call: |
        runTransaction($db, fn () =>
            $db->exec('DELETE FROM reviews'));
        var_dump($db->inTransaction());
        printRows($db, '
            SELECT COUNT(*) FROM reviews');
      output: "bool(false)\n0"
    - name: A rule is broken
      call: |
        $work = function () use ($db) {
            $db->exec('DELETE FROM reviews');
            $db->exec('DELETE FROM customers');
        };
        try {
            runTransaction($db, $work);
        } catch (PDOException) {
            printRows($db, '
                SELECT COUNT(*) FROM reviews');
        }
      output: '5'
    - name: The work has a bug
      call: |
        $work = function () use ($db) {
            $db->exec('DELETE FROM reviews');
            echo intdiv(1, 0);
        };
        try {
            runTransaction($db, $work);
        } catch (Error) {
            printRows($db, '
                SELECT COUNT(*) FROM reviews');
        }
      output: '5'
  hint: Which name covers errors as well as exceptions?
  explanation: Catching `Throwable` rolls back after any failure, and `throw $error` still lets the caller know. Most frameworks have a helper very like this.
