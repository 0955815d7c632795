- slug: which-first
  format: choice
  title: Which bid came first?
  prompt: What does this print?
  code: |
    <?php
    $seoul = new DateTimeImmutable(
        '2026-05-01T17:00:00+09:00',
    );
    $accra = new DateTimeImmutable(
        '2026-05-01T09:00:00Z',
    );
    echo $seoul < $accra ? 'Seoul' : 'Accra';
  options:
    - { output: Seoul, correct: true }
    - output: Accra
      feedback: Its clock shows the smaller number, but PHP compares the moments, offsets included.
    - text: An error, because the zones differ
      feedback: Dates in any two zones can be compared.
  hint: Turn both times into UTC. An offset of +09:00 is nine hours ahead of it.
  explanation: Five in the afternoon in Seoul is 08:00 UTC, an hour before the bid from Accra.

- slug: send-as-utc
  format: blank
  title: Send it as UTC
  prompt: Convert the departure to UTC and write it as ISO 8601.
  code: |
    <?php
    $local = new DateTimeImmutable(
        '2026-11-02T22:15:00-03:00',
    );
    $zone = new ___('UTC');
    $utc = $local->___($zone);
    echo $utc->format(___);
  blanks: [[DateTimeZone], [setTimezone], [DATE_ATOM]]
  wrongChips: [modify, DateTimeImmutable, "'Y-m-d'"]
  output: '2026-11-03T01:15:00+00:00'
  hint: The moment stays the same. Only the clock that you read it on changes.
  explanation: '`setTimezone()` gives the same moment in another zone, where it is already the next day. `DATE_ATOM` includes the offset.'

- slug: locker-deadline
  format: fix
  title: The locker deadline
  prompt: |
    Show the deadline on the customer's clock.

    `formatDeadline($arrived, $zoneName)` should add 48 hours to `$arrived`, which is in UTC, and then show that moment in the named zone, like `12 Jan 10:00`. At present it returns the arrival time.
  cases:
    - name: London in winter
      call: |
        echo formatDeadline(
            '2026-01-10T10:00:00Z',
            'Europe/London',
        );
      output: 12 Jan 10:00
    - name: Past midnight in Tokyo
      call: |
        echo formatDeadline(
            '2026-06-01T20:30:00Z',
            'Asia/Tokyo',
        );
      output: 4 Jun 05:30
    - name: The clocks go forward
      call: |
        echo formatDeadline(
            '2026-03-28T12:00:00Z',
            'Europe/Paris',
        );
      output: 30 Mar 14:00
  hint: An immutable date never changes. Where do the results of its methods go?
  explanation: '`modify()` and `setTimezone()` each return a new date. Keep the result, or chain the calls.'

- slug: days-overdue
  format: write
  title: Days overdue
  prompt: |
    Work out how late an invoice is.

    `countDaysLate(string $due, string $now): int` receives two ISO 8601 times. Return the number of whole days from `$due` until `$now`, or 0 if the invoice isn't due yet.
  cases:
    - name: Three and a half days
      call: |
        echo countDaysLate(
            '2026-04-01T00:00:00Z',
            '2026-04-04T12:00:00Z',
        );
      output: '3'
    - name: More than a month
      call: |
        echo countDaysLate(
            '2026-01-15T09:00:00Z',
            '2026-03-01T09:00:00Z',
        );
      output: '45'
    - name: Not due yet
      call: |
        echo countDaysLate(
            '2026-04-20T00:00:00Z',
            '2026-04-04T00:00:00Z',
        );
      output: '0'
    - name: Different offsets
      call: |
        echo countDaysLate(
            '2026-04-01T23:00:00-05:00',
            '2026-04-04T01:00:00Z',
        );
      output: '1'
  hint: A gap has no sign, so find out which date is earlier before you measure it.
  explanation: The `days` of a `diff()` is the total of whole days. Its `d` would count only the days left over after whole months.
