- slug: known-but-refused
  format: choice
  title: Known, but refused
  prompt: |
    Which status should the API send?

    A courier's app has a valid token for reading parcels. It sends `DELETE /parcels/8`.
  options:
    - text: '403 Forbidden'
      correct: true
    - text: '401 Unauthorized'
      feedback: Despite its name, 401 means that the caller is unknown. This token was recognised.
    - text: '405 Method Not Allowed'
      feedback: That would say that nobody can delete a parcel at this address.
    - text: '429 Too Many Requests'
      feedback: That promises that waiting will help, and it won't.
  hint: Does the API know who is calling?
  explanation: The caller is known but lacks permission, so the answer is 403. Sending the same token again will change nothing.

- slug: stored-hash
  format: blank
  title: Look up a token
  prompt: Take the token from the header and find its owner.
  code: |
    <?php
    $owners = [
        hash('sha256', 'k9x2') => 'Kiosk',
    ];
    $header = 'Bearer k9x2';

    $token = substr($header, ___);
    echo $owners[hash('sha256', ___)];
  blanks: [['7', '-4', "strlen('Bearer ')"], [$token, trim($token), '"$token"']]
  output: Kiosk
  hint: Count the characters before the token, and remember the space.
  explanation: The word `Bearer` and its space take seven characters. Hashing what follows gives the same key that was stored.

- slug: empty-secret
  format: fix
  title: The open door
  prompt: |
    Repair a weather station's token check.

    Only a request whose bearer token equals the environment variable `API_TOKEN` may see the reading. If that variable is missing, nobody may.

    Everyone else gets status 401, the header `WWW-Authenticate: Bearer` and `{"error":"Invalid token"}`.
  files:
    json.php: { from: ../api/json.php }
    auth.php: { from: ../api/auth.php }
  cases:
    - name: The right token
      env: { API_TOKEN: w1nd }
      requests:
        - { path: /wind, headers: { Authorization: Bearer w1nd }, expect: { status: 200, json: { knots: 14 } } }
    - name: A wrong or missing token
      env: { API_TOKEN: ga1e }
      requests:
        - { path: /wind, headers: { Authorization: Bearer w1nd }, expect: { status: 401, headers: { www-authenticate: Bearer }, json: { error: Invalid token } } }
        - { path: /wind, expect: { status: 401, json: { error: Invalid token } } }
    - name: The variable isn't set
      requests:
        - { path: /wind, expect: { status: 401, json: { error: Invalid token } } }
  hint: Think about what both strings hold when there is no variable and no header. Then look at how the refusal is sent.
  explanation: Two empty strings are equal, so an empty secret needs its own test. An unknown caller gets 401, with a header that says how to identify itself.

- slug: own-booking
  format: write
  title: Whose booking is it?
  prompt: |
    Show a booking only to the client that made it.

    `$token` holds the bearer token, or `''`. The `tokens` table holds SHA-256 hashes, and `$select` finds a client's name by hash.

    - An unknown token: status 401.
    - A client other than the booking's `client`: status 403.
    - Otherwise `sendJson(200, $booking)`.

    `sendError($status, $text)` ends the script. Its text is up to you.
  database: ../api/tokens.sql
  files:
    json.php: { from: ../api/json.php }
    auth.php: { from: ../api/auth.php }
  cases:
    - name: The kiosk's own booking
      requests:
        - { path: /bookings/5, headers: { Authorization: Bearer demo-kiosk }, expect: { status: 200, json: { client: Kiosk, tool: Sander } } }
    - name: Another client
      requests:
        - { path: /bookings/5, headers: { Authorization: Bearer demo-staff }, expect: { status: 403, bodyOmits: [Sander] } }
    - name: Strangers
      requests:
        - { path: /bookings/5, expect: { status: 401, bodyOmits: [Sander] } }
        - { path: /bookings/5, headers: { Authorization: Bearer guess }, expect: { status: 401, bodyOmits: [Sander] } }
    - name: A withdrawn token
      sql: DELETE FROM tokens WHERE client = 'Kiosk';
      requests:
        - { path: /bookings/5, headers: { Authorization: Bearer demo-kiosk }, expect: { status: 401 } }
  hint: The database has never seen the token itself. Settle who is calling before you ask what they may see.
  explanation: A valid token isn't permission to see everything. Leaving out the owner check is one of the most common faults in real APIs.

- slug: allow-origin
  format: fix
  title: Let the widget in
  prompt: |
    Add CORS to a cinema's API.

    If the `Origin` header is one of `ORIGINS`, every reply names it in `Access-Control-Allow-Origin`. Other origins get no such header.

    Answer any `OPTIONS` request with 204 and no body, without asking for a token.
  database: ../api/tokens.sql
  files:
    json.php: { from: ../api/json.php }
    auth.php: { from: ../api/auth.php }
  cases:
    - name: Preflight, then the call
      requests:
        - { method: OPTIONS, path: /seats, headers: { Origin: 'https://rex.example' }, expect: { status: 204, body: '', headers: { access-control-allow-origin: 'https://rex.example' } } }
        - { path: /seats, headers: { Origin: 'https://rex.example', Authorization: Bearer demo-kiosk }, expect: { status: 200, headers: { access-control-allow-origin: 'https://rex.example' }, json: { seats: 42 } } }
    - name: A listed site with no token
      requests:
        - { path: /seats, headers: { Origin: 'https://town.example' }, expect: { status: 401, headers: { access-control-allow-origin: 'https://town.example' } } }
    - name: A lookalike site
      requests:
        - { method: OPTIONS, path: /seats, headers: { Origin: 'https://rex.example.test' }, expect: { status: 204, headersAbsent: [access-control-allow-origin] } }
  hint: '`requireCaller()` ends the script when there is no token, so the order of the steps matters.'
  explanation: The CORS header goes first, so that the browser can read even a 401. The preflight is answered next, because it never carries a token.

- slug: seconds-to-wait
  format: write
  title: How long to wait?
  prompt: |
    Work out the value of `Retry-After`.

    A client may make 3 calls in each clock minute. `getWait(array $times, int $now): int` receives the Unix times of its earlier calls.

    Return 0 if fewer than 3 of them are in the same minute as `$now`. Otherwise return the seconds until the next minute starts. Minutes start at multiples of 60.
  cases:
    - name: Room for another
      call: echo getWait([600, 610], 615);
      output: '0'
    - name: At the limit
      call: echo getWait([600, 610, 612], 615);
      output: '45'
    - name: One was last minute
      call: echo getWait([599, 600, 601], 602);
      output: '0'
    - name: The minute's last second
      call: echo getWait([590, 620, 630, 640], 659);
      output: '1'
    - name: A first call
      call: echo getWait([], 660);
      output: '0'
  hint: Which calculation gives one answer for every time from 600 to 659? And how far into its minute is 615?
  explanation: Times with the same `intdiv($time, 60)` share a minute. What is left of that minute is `60 - $now % 60`.
