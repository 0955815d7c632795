- slug: nullsafe-fallback
  format: choice
  lesson: using-objects
  prompt: What does this script print?
  code: |
    <?php
    $paid = null;
    echo $paid?->format('Y') ?? 'Unpaid';
  options:
    - { output: Unpaid, correct: true }
    - { text: Nothing, feedback: 'The call gives `null`, and `??` then supplies its fallback.' }
    - { text: A fatal error, feedback: 'That would happen with a plain `->`.' }
  explanation: '`?->` skips the call and gives `null`, so `??` chooses the text on its right.'

- slug: nights-away
  format: blank
  lesson: using-objects
  prompt: Print the number of nights in the stay.
  code: |
    <?php
    $arrive = new DateTimeImmutable(
        '2026-08-30'
    );
    $leave = new DateTimeImmutable(
        '2026-09-03'
    );
    echo $arrive->___($leave)->___;
  blanks: [[diff], [days]]
  wrongChips: [modify, days(), $days]
  output: '4'
  explanation: '`diff()` is a method and returns an object. `days` is a property of that object, so it has no brackets or dollar sign.'

- slug: first-catch-wins
  format: choice
  lesson: exceptions
  prompt: What does this script print?
  code: |
    <?php
    try {
        throw new RuntimeException('Jam');
    } catch (Exception $error) {
        echo 'General';
    } catch (RuntimeException $error) {
        echo 'Specific';
    }
  options:
    - { output: General, correct: true }
    - { output: Specific, feedback: 'PHP takes the first block that fits, not the closest fit.' }
    - { output: GeneralSpecific, feedback: Only one `catch` block runs. }
  explanation: A `RuntimeException` is a kind of `Exception`, so the first block takes it. Put specific classes first.

- slug: finally-after-return
  format: choice
  lesson: exceptions
  prompt: What does this script print?
  code: |
    <?php
    function readMeter(): string
    {
        try {
            return '42';
        } finally {
            echo 'Closed ';
        }
    }
    echo readMeter();
  options:
    - { output: Closed 42, correct: true }
    - { output: '42', feedback: '`finally` runs even when the `try` block returns.' }
    - { output: 42 Closed, feedback: The caller can't print the result until the function has finished. }
  explanation: '`finally` runs on the way out of the function, before the caller gets the result.'

- slug: memory-database
  format: choice
  lesson: first-table
  prompt: "How long do the tables in `sqlite::memory:` last?"
  options:
    - { text: Until the script ends, correct: true }
    - { text: Until the visitor's session ends, feedback: The database has no link with sessions. }
    - { text: Until the server restarts, feedback: Each connection gets an empty database of its own. }
  explanation: An in-memory database goes when its connection does. Name a file to keep the data.

- slug: seat-rules
  format: blank
  lesson: first-table
  prompt: Make the table refuse a second booking of a seat.
  code: |
    <?php
    $db = new PDO('sqlite::memory:');
    $db->exec('CREATE TABLE bookings (
        seat TEXT ___
    )');
    try {
        $db->exec("INSERT INTO bookings
            VALUES ('F7'), ('F7')");
    } catch (___) {
        echo 'Taken';
    }
  blanks: [[UNIQUE], [PDOException]]
  wrongChips: [NOT NULL, TypeError]
  output: Taken
  explanation: '`UNIQUE` refuses the repeat, and PDO reports that with a `PDOException`.'

- slug: why-placeholders
  format: choice
  lesson: adding-rows
  prompt: Why do placeholders prevent SQL injection?
  options:
    - { text: Values are never read as SQL, correct: true }
    - { text: They remove quotes from each value, feedback: Nothing is removed. O'Brien is stored with her apostrophe. }
    - { text: They reject words such as DELETE, feedback: 'Any text can be stored, SQL words included.' }
  explanation: The statement's meaning is fixed by the SQL that you wrote. The values are only ever data.

- slug: named-values
  format: blank
  lesson: adding-rows
  prompt: Fill a named placeholder.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $insert = $db->prepare('
        INSERT INTO orders (customer_id)
        VALUES (___)
    ');
    $insert->___(['buyer' => 4]);
    echo 'Order ', $db->lastInsertId();
  database: shop.sql
  files:
    db.php: { from: db.php }
  blanks: [[':buyer'], [execute]]
  wrongChips: ["':buyer'", ':customer_id', exec]
  output: Order 6
  explanation: A named placeholder is a colon and the array's key, with no quotes. It needn't match the column's name.

- slug: second-fetch
  format: choice
  lesson: reading-rows
  prompt: |
    What does this script print?

    The customers have the ids 1 to 5.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $select = $db->query('
        SELECT id FROM customers ORDER BY id
    ');
    $select->fetch();
    echo $select->fetch()['id'];
  database: shop.sql
  files:
    db.php: { from: db.php }
  options:
    - { output: '2', correct: true }
    - { output: '1', feedback: 'The first call used up that row, even though its result was ignored.' }
    - { output: '5', feedback: '`fetch()` moves on by one row at a time.' }
  explanation: Each `fetch()` returns the next row of the result.

- slug: not-returned
  format: choice
  lesson: reading-rows
  prompt: Which test finds loans whose `returned_on` is NULL?
  options:
    - { text: '`returned_on IS NULL`', correct: true }
    - { text: '`returned_on = NULL`', feedback: A comparison with NULL is never true. }
    - { text: "`returned_on = 'NULL'`", feedback: That looks for a piece of text four letters long. }
  explanation: NULL is an unknown value, so it has a test of its own.

- slug: sort-column
  format: choice
  lesson: search-sort-page
  prompt: How should a visitor's choice of sort column reach the SQL?
  options:
    - { text: Through an allow-list, correct: true }
    - { text: Through `ORDER BY ?`, feedback: 'A placeholder holds a value, never the name of a column.' }
    - { text: Through `htmlspecialchars()`, feedback: That protects HTML. It does nothing to make SQL safe. }
  explanation: Use the choice to pick one of a few strings that you wrote yourself.

- slug: page-four
  format: choice
  lesson: search-sort-page
  prompt: Which clause gives page 4, at 20 rows a page?
  options:
    - { text: '`LIMIT 20 OFFSET 60`', correct: true }
    - { text: '`LIMIT 20 OFFSET 80`', feedback: That skips four whole pages and shows the fifth. }
    - { text: '`LIMIT 80 OFFSET 60`', feedback: '`LIMIT` is a number of rows, not the last row to show.' }
  explanation: Three pages of 20 come before page 4, so skip 60 rows.

- slug: owner-source
  format: choice
  lesson: changing-rows
  prompt: Where should an owner check get the customer's id?
  options:
    - { text: From the session, correct: true }
    - { text: From a hidden form field, feedback: Hidden fields can be edited as easily as visible ones. }
    - { text: From a cookie that holds the id, feedback: A visitor can set a cookie to any number. }
  explanation: Session data stays on the server, so the visitor can't swap it for somebody else's id.

- slug: last-ticket
  format: choice
  lesson: changing-rows
  prompt: |
    What does a `rowCount()` of 0 mean here?

    ```sql
    UPDATE shows SET seats = seats - 1
    WHERE id = ? AND seats > 0
    ```
  options:
    - { text: The show is full or unknown, correct: true }
    - { text: This booking took the last seat, feedback: 'The count is of rows affected. Taking the last seat affects one.' }
    - { text: The SQL has a syntax error, feedback: That would throw a `PDOException`. }
  explanation: No row passed both tests, so nothing changed and no seat was sold.

- slug: orphan-order
  format: choice
  lesson: related-tables
  prompt: |
    Why is this foreign key not enforced?

    `customer_id` has a `REFERENCES` rule, yet SQLite accepts an order for a customer who doesn't exist. Choose what is missing.
  options:
    - { text: '`PRAGMA foreign_keys = ON`', correct: true }
    - { text: A `JOIN` in the `INSERT` statement, feedback: A join reads related rows. It enforces nothing. }
    - { text: '`NOT NULL` on `customer_id`', feedback: 'That demands a value, but any number would satisfy it.' }
  explanation: SQLite checks foreign keys only on connections that have switched them on.

- slug: queries-in-loop
  format: choice
  lesson: related-tables
  prompt: |
    How many queries does this page run?

    It selects 50 orders, and then looks up each order's customer inside the loop.
  options:
    - { text: '51', correct: true }
    - { text: '2', feedback: 'There are two pieces of SQL, but the second runs for every order.' }
    - { text: '50', feedback: The list of orders takes a query too. }
  explanation: One for the list and 50 for the customers make this an N+1 problem. A join would need one query.

- slug: sum-of-nothing
  format: choice
  lesson: reports
  prompt: |
    What does this script print?

    The shop sells no glue.
  code: |
    <?php
    require __DIR__ . '/db.php';
    var_dump($db->query("
        SELECT SUM(stock) FROM products
        WHERE category = 'glue'
    ")->fetchColumn());
  database: shop.sql
  files:
    db.php: { from: db.php }
  options:
    - { output: 'NULL', correct: true }
    - { output: int(0), feedback: '`COUNT` gives 0 for no rows, but `SUM` doesn''t.' }
    - { output: bool(false), feedback: 'Without `GROUP BY`, an aggregate always produces one row.' }
  explanation: The sum of no rows is NULL. `COALESCE()` or `??` can turn it into 0.

- slug: average-stars
  format: blank
  lesson: reports
  prompt: Print the mean rating of product 2, which has a 5 and a 4.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $row = $db->query('
        SELECT ___(stars) ___ score
        FROM reviews WHERE product_id = 2
    ')->fetch();
    echo $row['score'];
  database: shop.sql
  files:
    db.php: { from: db.php }
  blanks: [[AVG], [AS]]
  wrongChips: [SUM, COUNT, BY]
  output: '4.5'
  explanation: '`AVG` works out the mean, and `AS` gives it the name that PHP uses as a key.'

- slug: no-commit
  format: choice
  lesson: transactions
  prompt: A script ends in the middle of a transaction. What is saved?
  options:
    - { text: None of its changes, correct: true }
    - { text: Every change that succeeded, feedback: 'Inside a transaction, a change is provisional until the commit.' }
    - { text: All but the last change, feedback: A transaction is never partly saved. }
  explanation: Without a `commit()`, the transaction is rolled back when the connection closes.

- slug: rollback-reach
  format: choice
  lesson: transactions
  prompt: |
    What does this script print?

    The table starts with five reviews.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $deleted = 0;
    $db->beginTransaction();
    $deleted = $db->exec('
        DELETE FROM reviews WHERE id < 3');
    $db->rollBack();
    echo "$deleted ";
    printRows($db, '
        SELECT COUNT(*) FROM reviews');
  database: shop.sql
  files:
    db.php: { from: db.php }
  options:
    - { output: 2 5, correct: true }
    - { output: 0 5, feedback: A rollback has no effect on PHP's variables. }
    - { output: 2 3, feedback: The rollback brings both rows back. }
  explanation: A rollback undoes changes in the database only. Variables, files and sent emails stay as they are.

- slug: edit-migration
  format: choice
  lesson: migrations-and-indexes
  prompt: |
    How should you correct a misnamed column?

    The name came from migration 4, which has already run on the live site.
  options:
    - { text: Add a migration that renames it, correct: true }
    - { text: Edit migration 4 and deploy again, feedback: 'The live database has recorded 4 as done, so it would skip the edit.' }
    - { text: Rename it by hand on the live site, feedback: Every other copy of the database would keep the wrong name. }
  explanation: A new migration reaches every copy of the database, whichever version it is at.

- slug: reading-a-plan
  format: choice
  lesson: migrations-and-indexes
  prompt: What does `SCAN orders` in a query plan mean?
  options:
    - { text: Every row will be read, correct: true }
    - { text: An index leads straight to the rows, feedback: The plan would say `SEARCH` for that. }
    - { text: The table is being checked for damage, feedback: A plan only describes how a query would find its rows. }
  explanation: A scan reads the whole table. That is fine for a small one, and slow for a large one.

- slug: removed-extension
  format: choice
  lesson: mysql-and-old-code
  prompt: Which of these no longer exists in PHP?
  options:
    - { text: '`mysql_query()`', correct: true }
    - { text: '`mysqli_query()`', feedback: 'mysqli, with an i, is still supported.' }
    - { text: PDO's `query()` method, feedback: That is the current way to run a fixed query. }
  explanation: The `mysql_*` functions were removed in PHP 7.0. mysqli and PDO remain.

- slug: reading-bind-param
  format: choice
  lesson: mysql-and-old-code
  prompt: "In mysqli's `bind_param('si', $name, $id)`, what is `'si'`?"
  options:
    - { text: The types of the two values, correct: true }
    - { text: The name of the placeholder, feedback: 'mysqli has only `?` placeholders, which have no names.' }
    - { text: A switch that strips injections, feedback: Binding keeps values apart from the SQL. Nothing is stripped. }
  explanation: There is one letter for each value, here a string and then an integer.
