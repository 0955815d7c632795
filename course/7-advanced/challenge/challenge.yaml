title: Order engine
hints:
  - Take one part at a time. Get `item`, `pay` and `ship` working with no checks, then add the refusals, and leave the discounts until last.
  - In `runCommand()`, a `match` on `$verb` can do each job. `item` adds to the sum, `pay` and `ship` change the state, and the other two append a new object to `$discounts`.
  - Only `ship` needs `State::Paid`, and every other command needs `State::Draft`. Check that before changing anything, and throw `Refused` with the whole message. The state's text is `$this->state->value`.
  - 'A percentage leaves `intdiv($cents * (100 - $this->n), 100)`. Pass the result of each kind of discount through `max()` to keep it from going below 0.'
  - In `getTotal()`, start with the sum and loop over the discounts, replacing the amount with what `applyTo()` returns each time.
explanation: |
  Each part has one job. The enum rules out unknown states, and `private(set)` means that only the order can move between them. A refusal is an exception with its own name, thrown before anything changes. The generator would read a million commands in the memory needed for one.

  Discounts are kept as objects and applied only when the total is asked for, so an item added late is discounted too. `getTotal()` knows only the `Discount` interface, and would not change if the shop invented a third kind of offer.
cases:
  - name: From draft to shipped
    stdin: "item 1000\npercent 10\noff 100\npay\nship\n"
    output: shipped 800
  - name: The order of discounts matters
    stdin: "item 1000\noff 100\npercent 10\n"
    output: draft 810
  - name: A voucher worth more than the order
    stdin: "item 50\noff 80\nship\n"
    output: "cannot ship: draft\ndraft 0"
  - name: No changes after payment
    stdin: "item 999\npercent 50\npay\nitem 5\npay\n"
    output: "cannot item: paid\ncannot pay: paid\npaid 499"
  - name: Late items and rounding at each step
    stdin: "percent 15\nitem 400\n\nitem 601\npercent 15\n"
    output: draft 722
  - name: A shipped order is closed
    stdin: "item 700\npay\nship\noff 200\npercent 5\nship\n"
    output: "cannot off: shipped\ncannot percent: shipped\ncannot ship: shipped\nshipped 700"
  - name: More than 100 per cent
    stdin: "item 300\npercent 120\nship\npay\n"
    output: "cannot ship: draft\npaid 0"
  - name: No cent lost to a float
    stdin: "item 1000\npercent 90\n"
    output: draft 100
  - name: An empty order
    stdin: "pay\n"
    output: paid 0
