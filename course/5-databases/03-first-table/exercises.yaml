- slug: which-is-refused
  format: choice
  title: Which row is refused?
  prompt: |
    Which values does this empty table refuse?

    ```sql
    CREATE TABLE rooms (
      name TEXT NOT NULL,
      beds INTEGER CHECK (beds > 0),
      note TEXT
    )
    ```
  options:
    - { text: "`('Attic', 0, 'Cosy')`", correct: true }
    - { text: "`('', 2, 'Sea view')`", feedback: 'An empty string is still a value, so `NOT NULL` accepts it.' }
    - { text: "`('Garden room', 1, NULL)`", feedback: '`note` has no `NOT NULL`, so it may be left without a value.' }
  hint: Test each value against the rule on its own column.
  explanation: '`0 > 0` is false, so the `CHECK` refuses a room with no beds.'

- slug: create-plants
  format: blank
  title: A table for a nursery
  prompt: Connect, create the table and add a plant.
  code: |
    <?php
    $db = new ___('sqlite::memory:');
    $db->___('___ TABLE plants (
        id INTEGER PRIMARY KEY,
        name TEXT NOT NULL
    )');
    echo $db->exec("INSERT INTO plants
        (name) VALUES ('Fern')");
  blanks: [[PDO], [exec], [CREATE]]
  wrongChips: [SQL, run, ADD]
  output: '1'
  hint: The first two blanks are PHP, and the third is SQL.
  explanation: A `PDO` object is the connection, and its `exec()` method sends `CREATE TABLE` to the database.

- slug: fix-locker-rules
  format: fix
  title: One locker, one member
  prompt: |
    Add the missing rules to `lockers`.

    Every locker must have a `member`, and no `member` may appear twice. Change the table's definition so that the database enforces both.

    The tests use `tryInsert()`, which prints `Saved` or `Refused`.
  files:
    insert.php: &insert |
      <?php
      // Runs fixed SQL and prints the result.
      function tryInsert(
          PDO $db,
          string $sql
      ): void {
          try {
              $db->exec($sql);
              echo "Saved\n";
          } catch (PDOException) {
              echo "Refused\n";
          }
      }
  cases:
    - name: Two members
      call: |
        tryInsert($db, "INSERT INTO lockers
            VALUES (1, 'Yara'), (2, 'Tom')");
      output: Saved
    - name: The same member twice
      call: |
        tryInsert($db, "INSERT INTO lockers
            VALUES (1, 'Yara'), (2, 'Yara')");
      output: Refused
    - name: No member
      call: |
        tryInsert($db, 'INSERT INTO lockers
            VALUES (1, NULL)');
      output: Refused
  hint: Constraints follow the column's type, with spaces between them.
  explanation: '`NOT NULL` demands a value and `UNIQUE` refuses a repeat. You need both, because `UNIQUE` alone accepts any number of NULLs.'

- slug: voucher-table
  format: write
  title: Design a voucher table
  prompt: |
    Create a table named `vouchers`.

    - `code` is text. It is required, and no two may be the same.
    - `percent` is an integer. It is required, and must be from 1 to 50.

    SQL joins two conditions with `AND`. The tests use `tryInsert()`, which prints `Saved` or `Refused`.
  files:
    insert.php: *insert
  cases:
    - name: Both limits
      call: |
        tryInsert($db, "INSERT INTO vouchers
            (code, percent)
            VALUES ('TINY', 1), ('HALF', 50)");
      output: Saved
    - name: Out of range
      call: |
        tryInsert($db, "INSERT INTO vouchers
            (code, percent) VALUES ('A', 0)");
        tryInsert($db, "INSERT INTO vouchers
            (code, percent) VALUES ('B', 51)");
      output: "Refused\nRefused"
    - name: A repeated code
      call: |
        tryInsert($db, "INSERT INTO vouchers
            (code, percent)
            VALUES ('MAY', 5), ('MAY', 10)");
      output: Refused
    - name: Missing values
      call: |
        tryInsert($db, "INSERT INTO vouchers
            (code) VALUES ('JUNE')");
        tryInsert($db, 'INSERT INTO vouchers
            (percent) VALUES (10)');
      output: "Refused\nRefused"
  hint: Each column needs two constraints. One of the four holds a test in brackets.
  explanation: '`CHECK (percent >= 1 AND percent <= 50)` sets the range. A `CHECK` lets NULL through, so the column needs `NOT NULL` as well.'
