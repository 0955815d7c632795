title: All-or-nothing orders
hints:
  - Do steps 1 and 3 first. Once you can load the stock and print it, the case with no orders will pass.
  - Prepare one `INSERT` with two placeholders and execute it for each pair. Some names have quotes, so no name can be joined into the SQL.
  - In `placeOrder()`, begin a transaction before the loop over the items and commit after it. Each item is one `UPDATE` that subtracts from `quantity`.
  - With `WHERE name = ? AND quantity >= ?`, an unknown item and a short one look the same. Neither matches a row.
  - After each update, check `rowCount()`. If it is 0, call `rollBack()` and return `false` straight away.
explanation: |
  Each update checks and subtracts in one step, and a `rowCount()` of 0 covers both an unknown item and a shortage. The transaction sees its own changes, so an item that is named twice is tested against what the first mention left.

  One `rollBack()` puts everything back, however far the order had got. Ticket sales and bank transfers are built on the same pattern.
require: [{ any: [beginTransaction], message: Start each order with `beginTransaction()`. }]
cases:
  - name: One filled and one rejected
    stdin: "pen:5,ink:2\npen:2,ink:1\npen:1,ink:3\n"
    output: "ok\nrejected\nink 1\npen 3"
  - name: No orders
    stdin: "tape:4,card:0,glue:7\n"
    output: "card 0\nglue 7\ntape 4"
  - name: Everything sells
    stdin: "pen:5,ink:2\nink:2,pen:5\n"
    output: "ok\nink 0\npen 0"
  - name: An unknown item
    stdin: "pen:1\npen:1,cap:1\npen:1\npen:1\n"
    output: "rejected\nok\nrejected\npen 0"
  - name: Quotes in the names
    stdin: "ruler 12\":3,artist's pad:2\nartist's pad:1,ruler 12\":1\n"
    output: "ok\nartist's pad 1\nruler 12\" 2"
  - name: The same item twice
    stdin: "ink:3\nink:2,ink:2\nink:1,ink:1\n"
    output: "rejected\nok\nink 1"
  - name: A name that looks like SQL
    stdin: "pen:4,ink:4\nx' or 'a'='a:1\n"
    output: "rejected\nink 4\npen 4"
  - name: A busy afternoon
    stdin: "pen:100,ink:9,card:20\npen:10,card:5\ncard:5,ink:10,pen:1\nink:9,card:15\npen:90,card:1\n"
    output: "ok\nrejected\nok\nrejected\ncard 0\nink 0\npen 90"
