- slug: count-the-pairs
  format: choice
  title: How many rows?
  prompt: |
    How many rows does this query return?

    There are three authors. Ada has two books, Ben has one and Chidi has none.

    ```sql
    SELECT a.name, b.title
    FROM authors a
    LEFT JOIN books b
      ON b.author_id = a.id
    ```
  options:
    - { text: Four, correct: true }
    - { text: Three, feedback: 'A plain `JOIN` gives three. `LEFT JOIN` also keeps Chidi.' }
    - { text: Two, feedback: 'An author appears once for each matching book, and at least once.' }
    - { text: Nine, feedback: 'That would pair every author with every book, which the `ON` prevents.' }
  hint: Count the matching pairs, then think about who has no match.
  explanation: Ada has two rows and Ben has one. Chidi has one too, with `NULL` for the title.

- slug: who-wrote-it
  format: blank
  title: Who wrote the review?
  prompt: Find the author of review 4.
  code: |
    <?php
    require __DIR__ . '/db.php';
    echo $db->query('
        SELECT c.name FROM reviews r
        ___ customers c
            ___ c.id = ___
        WHERE r.id = 4
    ')->fetchColumn();
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  blanks: [[JOIN], ['ON'], [r.customer_id]]
  wrongChips: [r.id, r.product_id, AND]
  output: Mei Tanaka
  hint: Which column of a review points at a customer?
  explanation: A join matches the foreign key, `r.customer_id`, with the primary key that it refers to.

- slug: fix-unreviewed
  format: fix
  title: Waiting for a review
  prompt: |
    List the products that nobody has reviewed.

    The script should print the `name` of each row of `products` that no `product_id` in `reviews` points at, in name order. At present it prints nothing.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: The shop as it is, output: "Artist's pad\nBrush pen\nDiary\nSepia ink" }
    - name: The diary gets a review
      sql: |
        INSERT INTO reviews
        VALUES (6, 7, 4, 5, NULL);
      output: "Artist's pad\nBrush pen\nSepia ink"
    - name: A review is removed
      sql: DELETE FROM reviews WHERE id = 4;
      output: "Artist's pad\nBrush pen\nDiary\nGel pen\nSepia ink"
  hint: The `WHERE` is right, but the rows that it looks for have already been dropped.
  explanation: A plain `JOIN` drops products with no review. `LEFT JOIN` keeps them with a NULL `r.id`, which the `WHERE` then picks out.

- slug: product-reviews
  format: write
  title: Reviews with names
  prompt: |
    Print a product's reviews with their authors.

    Finish `printReviews()`. It needs two tables:

    - `reviews`: `product_id`, `customer_id`, `stars`
    - `customers`: `id`, `name`

    Print a line for each review of the product, ordered by the customer's name, as in `Amara Obi: 5`.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: Two reviews, call: 'printReviews($db, 2);', output: "Amara Obi: 5\nLiam O'Shea: 4" }
    - { name: One review, call: 'printReviews($db, 5);', output: "Mei Tanaka: 2" }
    - name: In name order
      sql: |
        INSERT INTO reviews
        VALUES (6, 1, 4, 3, NULL);
      call: printReviews($db, 1);
      output: "Inês Costa: 3\nLiam O'Shea: 4"
  hint: Join on the customer's id, and filter on the product's.
  explanation: One join brings each review its author's name, so the loop needs no queries of its own.

- slug: bought-by
  format: write
  title: Across three tables
  prompt: |
    List everything that a customer has ordered.

    Write the query in `listBought()`. A query may have several joins.

    - `orders`: `id`, `customer_id`
    - `order_items`: `order_id`, `product_id`
    - `products`: `id`, `name`

    Select the product's name for each item of the customer's orders, in name order. A product ordered twice appears twice.
  database: ../shop.sql
  files:
    db.php: { from: ../db.php }
  cases:
    - { name: Two orders, call: 'echo implode("\n", listBought($db, 1));', output: "Artist's pad\nBlue ink\nBlue ink\nFountain pen" }
    - { name: One item, call: 'echo implode("\n", listBought($db, 3));', output: "Gel pen" }
    - { name: No orders, call: 'echo count(listBought($db, 4));', output: '0' }
  hint: Start from the orders, step to their items, and step again to the products. Each step has its own `ON`.
  explanation: '`order_items` is the link. One join matches it to `orders`, and a second matches it to `products`.'
