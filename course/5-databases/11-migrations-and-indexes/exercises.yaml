- slug: which-index
  format: choice
  title: Pick the index
  prompt: |
    Which column should be indexed for this query?

    ```sql
    SELECT stars, body FROM reviews
    WHERE product_id = ?
    ```
  options:
    - { text: '`product_id`', correct: true }
    - { text: '`stars`, as it is selected first', feedback: The selected columns are read after the rows have been found. }
    - { text: '`id`, the primary key', feedback: 'That is indexed already, and this query doesn''t search by it.' }
  hint: An index helps the database to find rows. What is it looking for here?
  explanation: The `WHERE` searches by `product_id`, so an index on that column saves reading every review.

- slug: gift-wrap
  format: blank
  title: Add a column
  prompt: Give every order a wrapping of "plain".
  code: |
    <?php
    require __DIR__ . '/db.php';
    $db->exec("
        ___ TABLE orders
        ___ COLUMN wrapping TEXT
        NOT NULL ___ 'plain'
    ");
    printRows($db, 'SELECT wrapping
        FROM orders WHERE id = 1');
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[ALTER], [ADD], [DEFAULT]]
  output: plain
  hint: The table exists already, and its old rows need a value for the new column.
  explanation: '`ALTER TABLE ... ADD COLUMN` extends the table, and the `DEFAULT` fills the existing rows.'

- slug: fix-runner
  format: fix
  title: A forgetful runner
  prompt: |
    Make each migration run only once.

    `runMigrations()` works the first time and crashes the second. After running a migration, it should add that number to the `version` column of the `migrations` table. A migration that fails must not be recorded.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Run twice
      call: |
        $list = [1 => 'CREATE TABLE tags (id INT)'];
        runMigrations($db, $list);
        runMigrations($db, $list);
      output: Applied 1
    - name: A later release
      call: |
        $list = [1 => 'CREATE TABLE tags (id INT)'];
        runMigrations($db, $list);
        $list[2] = 'CREATE TABLE gifts (id INT)';
        runMigrations($db, $list);
      output: "Applied 1\nApplied 2"
    - name: The number is recorded
      call: |
        $list = [7 => 'CREATE TABLE tags (id INT)'];
        runMigrations($db, $list);
        printRows($db, '
            SELECT version FROM migrations');
      output: "Applied 7\n7"
    - name: A failure is not recorded
      call: |
        try {
            runMigrations($db, [1 => 'BAD SQL']);
        } catch (PDOException) {
            if ($db->inTransaction()) {
                $db->rollBack();
            }
        }
        printRows($db, '
            SELECT COUNT(*) FROM migrations');
      output: '0'
  hint: The function reads the version table. Does anything write to it?
  explanation: Inserting the number in the same transaction means that a change and its record are saved together.

- slug: tracking-codes
  format: write
  title: Track a parcel
  prompt: |
    Give orders a tracking code.

    Add an optional text column, `tracking`, to the existing `orders` table. Then create a unique index on it, with any name, so that lookups are quick and no code is used twice.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: The old orders are kept
      call: |
        printRows($db, 'SELECT id, tracking
            FROM orders WHERE id < 3');
      output: "1 | NULL\n2 | NULL"
    - name: A lookup uses the index
      call: |
        $step = $db->query("EXPLAIN QUERY PLAN
            SELECT status FROM orders
            WHERE tracking = 'TL42'")->fetch();
        echo explode(' ', $step['detail'])[0];
      output: SEARCH
    - name: A repeated code is refused
      call: |
        try {
            $db->exec("UPDATE orders
                SET tracking = 'TL42'");
        } catch (PDOException $error) {
            echo $error->getCode();
        }
      output: '23000'
  hint: This takes two statements, and the column has to exist before it can be indexed.
  explanation: '`ALTER TABLE` adds the column and `CREATE UNIQUE INDEX` does the rest. NULLs don''t count as repeats, so the old orders are no obstacle.'
