- slug: worth-retrying
  format: choice
  title: Worth another try?
  prompt: Which call is it sensible to repeat automatically?
  options:
    - text: '`GET /rates` gave 503'
      correct: true
    - text: '`GET /rates` gave 401'
      feedback: The same token will be refused again, however long you wait.
    - text: '`POST /refunds` timed out'
      feedback: The refund may have gone through. Without an idempotency key, you could pay it twice.
    - text: '`POST /orders` gave 422'
      feedback: The values were refused. They will be just as wrong next time.
  hint: Ask two things of each. Could it work next time, and could it do harm?
  explanation: A 503 is temporary and a GET changes nothing, so repeating it is both useful and safe.

- slug: double-the-wait
  format: blank
  title: Back off
  prompt: Double the pause each time, but never go above 500.
  code: |
    <?php
    $waitMs = 100;
    for ($try = 1; $try <= 5; $try++) {
        echo $waitMs, "\n";
        $waitMs = ___($waitMs ___ 2, 500);
    }
  blanks: [[min], ['*']]
  output: "100\n200\n400\n500\n500"
  hint: In the third round the choice is between 800 and 500. Which should win?
  explanation: Doubling grows quickly, so real clients cap the pause. `min()` keeps it from passing 500.

- slug: retry-wisely
  format: fix
  title: Retry only what can recover
  prompt: |
    Stop retrying hopeless requests.

    `$send()` makes one request and returns its status. `sendWithRetry()` should try again only after a status of 0, 429, or 500 and above.

    It makes three attempts at most, and returns the last status.
  files:
    fake.php: |
      <?php
      // Returns a sender that prints and
      // returns each status in turn.
      function makeSender(
          array $statuses,
      ): callable {
          return function () use (&$statuses) {
              $status = array_shift($statuses);
              echo "Got $status\n";
              return $status;
          };
      }
  cases:
    - name: Recovers at the third try
      call: echo sendWithRetry(makeSender([0, 500, 200]));
      output: "Got 0\nGot 500\nGot 200\n200"
    - name: A 404 is final
      call: echo sendWithRetry(makeSender([404, 200]));
      output: "Got 404\n404"
    - name: A 204 is a success too
      call: echo sendWithRetry(makeSender([429, 204, 200]));
      output: "Got 429\nGot 204\n204"
    - name: Never recovers
      call: |
        $send = makeSender([503, 503, 502, 200]);
        echo sendWithRetry($send);
      output: "Got 503\nGot 503\nGot 502\n502"
  hint: The loop stops for one status only. Describe the temporary ones, and stop for all the rest.
  explanation: Success is more than 200, and most failures in the 400s are permanent. Naming the few temporary statuses handles both.

- slug: every-page
  format: write
  title: Price the whole shelf
  prompt: |
    Add up the prices on every page.

    Fetch each page with `fetchJson($url)`, which returns a `status` and the decoded page as `data`. A page looks like `{"data":[{"price":799}],"next":null}`, where `next` is the following page's address or `null`.

    `sumPrices(string $url): ?int` returns the total, or `null` if any status isn't 200.
  files:
    client.php: { from: ../api/client.php }
  cases:
    - name: Three pages
      call: echo sumPrices(API . '/books');
      output: '9918'
    - name: One book to a page
      call: |
        $query = 'author=wells&per_page=1';
        echo sumPrices(API . "/books?$query");
      output: '1098'
    - name: No books
      call: var_dump(sumPrices(API . '/books?q=zzz'));
      output: int(0)
    - name: The API is down
      call: var_dump(sumPrices(API . '/status/503'));
      output: 'NULL'
    - name: The second page fails
      files:
        client.php: |
          <?php
          // A stub: only /page-1 succeeds.
          function fetchJson(string $url): array
          {
              if ($url !== '/page-1') {
                  return [
                      'status' => 503,
                      'data' => null,
                  ];
              }
              return ['status' => 200, 'data' => [
                  'data' => [['price' => 799]],
                  'next' => '/page-2',
              ]];
          }
      call: var_dump(sumPrices('/page-1'));
      output: 'NULL'
  hint: Loop while you have an address, and replace it at the end of each round. The books are in the `data` of the reply's `data`.
  explanation: Following `next` works for any page size and keeps the search terms. Returning `null` stops a partial total from passing for the real one.

- slug: stale-cache
  format: fix
  title: A cache that never forgets
  prompt: |
    Let a cached exchange rate expire.

    An entry looks like `['rate' => 117, 'expires' => 500]`. `refreshRate()` returns the entry to use:

    - Before `expires`: the same entry, without calling `$fetch`.
    - From then on: the rate from `$fetch()`, expiring 60 seconds after `$now`.
    - If `$fetch()` gives `null`: the old entry, unchanged.
  cases:
    - name: Still fresh
      call: |
        $old = ['rate' => 117, 'expires' => 500];
        $fetch = fn () => exit('Called the API');
        $new = refreshRate($old, 499, $fetch);
        echo $new['rate'], ' ', $new['expires'];
      output: 117 500
    - name: Just expired
      call: |
        $old = ['rate' => 117, 'expires' => 500];
        $new = refreshRate($old, 500, fn () => 119);
        echo $new['rate'], ' ', $new['expires'];
      output: 119 560
    - name: Long expired
      call: |
        $old = ['rate' => 117, 'expires' => 500];
        $new = refreshRate($old, 900, fn () => 112);
        echo $new['rate'], ' ', $new['expires'];
      output: 112 960
    - name: The API is down
      call: |
        $old = ['rate' => 117, 'expires' => 500];
        $new = refreshRate($old, 900, fn () => null);
        echo $new['rate'], ' ', $new['expires'];
      output: 117 500
  hint: Having an entry isn't the same as having a fresh one. And look at what came back before you save it.
  explanation: The clock decides when to ask again. A failure must never replace a good value, or one bad moment would be served to every visitor for a minute.
