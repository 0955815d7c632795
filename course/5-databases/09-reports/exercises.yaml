- slug: two-counts
  format: choice
  title: Two ways to count
  prompt: |
    What does this script print?

    There are five customers. Two live in Cork, one in Lagos and one in Porto. The other's `city` is `NULL`.
  code: |
    <?php
    require __DIR__ . '/db.php';
    printRows($db, '
        SELECT COUNT(*), COUNT(city)
        FROM customers
    ');
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  options:
    - { output: 5 | 4, correct: true }
    - { output: 5 | 5, feedback: 'Given a column, `COUNT` skips the rows where it is NULL.' }
    - { output: 5 | 3, feedback: 'Repeats are counted. It would take `COUNT(DISTINCT city)` to count Cork once.' }
    - { output: 4 | 4, feedback: '`COUNT(*)` counts every row, whatever is in it.' }
  hint: One counts rows, and the other counts values.
  explanation: There are five rows, and four of them have a value for `city`.

- slug: regulars
  format: blank
  title: Find the regulars
  prompt: List the customers with more than one order.
  code: |
    <?php
    require __DIR__ . '/db.php';
    printRows($db, '
        SELECT customer_id FROM orders
        ___ BY customer_id
        ___ ___(*) > 1
        ORDER BY customer_id
    ');
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[GROUP], [HAVING], [COUNT]]
  wrongChips: [WHERE, SUM, SORT]
  output: "1\n2"
  hint: The test is about a whole pile of orders, so it comes after the piles are made.
  explanation: '`GROUP BY` makes a group for each customer, and `HAVING COUNT(*) > 1` keeps those with several rows.'

- slug: fix-units-sold
  format: fix
  title: How many were ordered?
  prompt: |
    Correct a sales figure.

    `getUnitsOrdered()` should add up `quantity` over a product's rows in `order_items`, and return 0 if it has none. At present, one order for ten gel pens counts as 1.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: Ten in one order, call: 'echo getUnitsOrdered($db, 5);', output: '10' }
    - { name: Across two orders, call: 'echo getUnitsOrdered($db, 1);', output: '4' }
    - { name: Never ordered, call: 'echo getUnitsOrdered($db, 7);', output: '0' }
  hint: You need a different aggregate. What does that one give when there are no rows?
  explanation: '`SUM(quantity)` adds the units. It is NULL for no rows, so wrap it in `COALESCE(..., 0)` or add `?? 0` in PHP.'

- slug: stock-value
  format: write
  title: What is the stock worth?
  prompt: |
    Print the value of the stock in each category.

    In `products`, a row is worth `price` times `stock`. Print each `category` and its total in cents, highest total first. `printRows()` gives the right format:

    ```text
    paper | 37600
    pens | 27000
    ink | 12300
    ```
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: The shop as it is, output: "paper | 37600\npens | 27000\nink | 12300" }
    - name: A delivery of ink
      sql: |
        UPDATE products SET stock = 50
        WHERE category = 'ink';
      output: "ink | 85000\npaper | 37600\npens | 27000"
    - name: A new category
      sql: |
        INSERT INTO products
        VALUES (9, 'Crayons', 'kids''', 300, 7);
      output: "paper | 37600\npens | 27000\nink | 12300\nkids' | 2100"
  hint: An aggregate can hold a calculation. Name the result and you can sort by it.
  explanation: '`SUM(price * stock)` multiplies within each row and then adds up within each group.'

- slug: large-orders
  format: write
  title: Orders that ship free
  prompt: |
    Find the orders worth at least a given amount.

    Finish `findLargeOrders()`. In `order_items`, a row is worth `quantity` times `price`. Return a list of each `order_id` whose rows add up to `$minimum` or more, lowest id first.

    Bind `$minimum` as an integer, with `PDO::PARAM_INT`.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: At least 3000, call: "$ids = findLargeOrders($db, 3000);\necho implode(' ', $ids);", output: 1 5 }
    - { name: Exactly on the limit, call: "$ids = findLargeOrders($db, 2000);\necho implode(' ', $ids);", output: 1 3 4 5 }
    - { name: None so large, call: 'echo count(findLargeOrders($db, 9000));', output: '0' }
  hint: The test applies to an order's total, which doesn't exist until its rows are grouped.
  explanation: '`HAVING SUM(quantity * price) >= ?` tests each group. `bindValue()` makes sure that SQLite compares the total with a number.'
