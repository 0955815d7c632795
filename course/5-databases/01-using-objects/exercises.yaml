- slug: two-dates
  format: choice
  title: One date or two?
  prompt: What does this script print?
  code: |
    <?php
    $start = new DateTimeImmutable(
        '2026-06-10'
    );
    $end = $start->modify('+5 days');
    echo $start->format('j'), ' to ';
    echo $end->format('j');
  options:
    - { output: 10 to 15, correct: true }
    - { output: 15 to 15, feedback: 'That is how the older `DateTime` behaves. An immutable date never changes.' }
    - { output: 10 to 10, feedback: 'The result of `modify()` is kept here, in `$end`.' }
  hint: Think about what the second half of the class's name promises.
  explanation: '`modify()` leaves `$start` alone and returns a second object, five days later.'

- slug: opening-day
  format: blank
  title: Three kinds of syntax
  prompt: Make a date and print it in the ATOM format.
  code: |
    <?php
    $opens = ___ DateTimeImmutable(
        '2026-09-01 09:00'
    );
    $style = DateTimeImmutable ___ ATOM;
    echo $opens ___ format($style);
  blanks: [[new], ['::'], ['->']]
  wrongChips: [make, '=>', '.']
  output: '2026-09-01T09:00:00+00:00'
  hint: A constant belongs to the class, and a method is called on the object.
  explanation: '`new` makes the object, `::` reads a constant from its class, and `->` calls its method.'

- slug: fix-first-visit
  format: fix
  title: A member who never came
  prompt: |
    Stop a gym's member list from crashing.

    `formatVisit()` returns a date such as `4 May`. When `$visit` is `null`, it should return `Never`. Use `?->`.
  require: [{ any: ['?->'], message: 'Use the nullsafe arrow, `?->`.' }]
  cases:
    - name: A visit in May
      call: |
        echo formatVisit(
            new DateTimeImmutable('2026-05-04')
        );
      output: 4 May
    - { name: No visit yet, call: echo formatVisit(null);, output: Never }
    - name: New Year's Eve
      call: |
        echo formatVisit(
            new DateTimeImmutable('2025-12-31')
        );
      output: 31 December
  hint: Skipping the call is half of the job. The function must still return a string.
  explanation: '`?->` gives `null` when there is no date, and `??` swaps that `null` for the fallback text.'

- slug: loan-due
  format: write
  title: When is the book due?
  prompt: |
    Work out when a library book is due back.

    Finish `getDueDate()`. `$start` is a date such as `2026-01-20`. Return the date `$days` days later, in the format `'j F Y'`. A loan of 14 days from that date gives `3 February 2026`.
  cases:
    - { name: Into the next month, call: "echo getDueDate('2026-01-20', 14);", output: 3 February 2026 }
    - { name: Into the next year, call: "echo getDueDate('2026-12-28', 7);", output: 4 January 2027 }
    - { name: A leap year, call: "echo getDueDate('2028-02-28', 1);", output: 29 February 2028 }
    - { name: Back the same day, call: "echo getDueDate('2026-07-09', 0);", output: 9 July 2026 }
  hint: Make an object, move it, then format it. Double quotes let you put the number into the change.
  explanation: '`modify("+$days days")` returns the later date and takes care of month ends and leap years. `format()` turns it into text.'
