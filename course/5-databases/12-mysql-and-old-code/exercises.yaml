- slug: lost-emoji
  format: choice
  title: The missing emoji
  prompt: |
    Why can this site store "é" but not a smiling emoji?

    Its MySQL tables and its DSN both use the character set `utf8`.
  options:
    - { text: It needs `utf8mb4` for four-byte characters, correct: true }
    - { text: The text must go through `htmlspecialchars()` first, feedback: 'That is for printing HTML, and it leaves emoji as they are.' }
    - { text: Placeholders can't carry emoji, feedback: A placeholder can carry any text that the connection's character set allows. }
  hint: Both characters take the same route through PHP. What differs when they are stored?
  explanation: MySQL's `utf8` stops at three bytes a character. Use `utf8mb4` for both the tables and the connection.

- slug: translate-calls
  format: blank
  title: Translate the calls
  prompt: Choose PDO's version of each old function.
  code: |
    <?php
    require __DIR__ . '/db.php';
    $insert = $db->prepare('INSERT INTO
        orders (customer_id) VALUES (?)');
    $insert->execute([5]);

    // Was mysql_affected_rows()
    echo $insert->___(), ' added, id ';
    // Was mysql_insert_id()
    echo $db->___();
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[rowCount], [lastInsertId]]
  wrongChips: [affectedRows, insertId, fetchColumn]
  output: 1 added, id 6
  hint: PDO's names aren't the old ones in a new style. You met both earlier in the unit.
  explanation: The statement knows how many rows it affected, and the connection knows the last id.

- slug: fix-double-escape
  format: fix
  title: Stray backslashes
  prompt: |
    Finish a conversion that was left half done.

    `saveCity()` was moved to PDO, and now `Xi'an` is stored as `Xi\'an`. It should store the customer's `city` exactly as given, in that customer's row of `customers`.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: A plain name
      call: |
        saveCity($db, 3, 'Osaka');
        printRows($db, 'SELECT city
            FROM customers WHERE id IN (3, 4)');
      output: "Osaka\nPorto"
    - name: An apostrophe
      call: |
        saveCity($db, 1, "Xi'an");
        printRows($db, 'SELECT city
            FROM customers WHERE id = 1');
      output: Xi'an
    - name: An ampersand
      call: |
        saveCity($db, 2, 'Brighton & Hove');
        printRows($db, 'SELECT city
            FROM customers WHERE id = 2');
      output: Brighton & Hove
  hint: A placeholder stores exactly what it is handed. What happens to the text before that?
  explanation: Both kinds of escaping must go. The placeholder protects the SQL, and HTML is escaped when it is printed.

- slug: port-order-count
  format: write
  title: Rewrite it in PDO
  prompt: |
    Bring an old function up to date.

    Finish `countOrders()` so that it does what this code did, safely:

    ```php static
    $result = mysql_query("
        SELECT id FROM orders
        WHERE customer_id = $id
        AND status = '$status'");
    return mysql_num_rows($result);
    ```
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: One paid order, call: "echo countOrders($db, 1, 'paid');", output: '1' }
    - { name: No orders, call: "echo countOrders($db, 4, 'new');", output: '0' }
    - name: Everything has been sent
      sql: UPDATE orders SET status = 'sent';
      call: echo countOrders($db, 2, 'sent');
      output: '2'
    - name: An injection finds nothing
      call: echo countOrders($db, 1, "' OR '' = '");
      output: '0'
  hint: Both variables become placeholders. Let the database do the counting.
  explanation: '`SELECT COUNT(*)` with two placeholders replaces the old query, and `fetchColumn()` reads the one value that it returns.'

- slug: port-name-list
  format: write
  title: A list of placeholders
  prompt: |
    Total the prices on a wish list.

    Finish `sumPrices()`. `$names` is a list of different names, of any length. Return the sum of `price` over the rows of `products` whose `name` is in it, or 0 if there are none.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - name: Three products
      call: |
        echo sumPrices($db, [
            'Diary', 'Gel pen', 'Blue ink',
        ]);
      output: '2500'
    - name: A name with a quote
      call: echo sumPrices($db, ["Artist's pad"]);
      output: '1200'
    - { name: An unknown name, call: "echo sumPrices($db, ['Glue']);", output: '0' }
    - { name: An empty list, call: 'echo sumPrices($db, []);', output: '0' }
  hint: Build as many question marks as there are names. Remember what the sum of no rows is.
  explanation: Only question marks are joined into the SQL, and the names go to `execute()`. `?? 0` covers the NULL that `SUM` gives for no rows.
