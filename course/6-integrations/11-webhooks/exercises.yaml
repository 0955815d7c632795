- slug: second-delivery
  format: choice
  title: The second delivery
  prompt: |
    What should the receiver do?

    A correctly signed, recent event says "add 10 credits". Its id is already in your table.
  options:
    - text: Add nothing and answer 200
      correct: true
    - text: Add the credits and answer 200
      feedback: The signature shows who sent it. The id shows that you have already acted on it.
    - text: Add nothing and answer 500
      feedback: The sender would take that as a failure and deliver the event yet again.
    - text: Add nothing and change the secret
      feedback: Repeats are normal. They don't mean that the secret has leaked.
  hint: Why would an honest sender deliver an event twice, and what makes it stop?
  explanation: The sender probably missed your first reply. A success ends the retries, and skipping the work keeps the balance right.

- slug: check-signature
  format: blank
  title: Check the signature
  prompt: Work out the signature and compare it safely.
  env:
    HOOK_SECRET: demo-secret
    SIGNATURE: '40589a867d4525eca898fc78032fe8e127fbd5aa85d0f38b31b101b6a087222d'
  code: |
    <?php
    $secret = getenv('HOOK_SECRET');
    $sent = getenv('SIGNATURE');
    $body = '{"id":"e7"}';

    $expected = ___('sha256', ___, $secret);
    var_dump(___($expected, $sent));
  blanks: [[hash_hmac], [$body], [hash_equals]]
  wrongChips: [hash, $sent, password_verify]
  output: bool(true)
  hint: A plain hash involves no secret, so anybody could make one.
  explanation: '`hash_hmac()` signs the body with the secret. `hash_equals()` compares without revealing how much of a guess was right.'

- slug: replayed-event
  format: fix
  title: Close the time window
  prompt: |
    Refuse replayed events.

    `isTrusted()` should return `true` only if the signature is right and `$time` is within 300 seconds of `$now`, before or after. Exactly 300 is allowed.

    The sender signs the time, a dot and the body, as in `900.{}`.
  env: { HOOK_SECRET: k3 }
  cases:
    - name: Exactly five minutes old
      call: |
        $sent = hash_hmac('sha256', '700.{}', 'k3');
        var_dump(isTrusted('{}', 700, $sent, 1000));
      output: bool(true)
    - name: A second too old
      call: |
        $sent = hash_hmac('sha256', '699.{}', 'k3');
        var_dump(isTrusted('{}', 699, $sent, 1000));
      output: bool(false)
    - name: The sender's clock is ahead
      call: |
        $sent = hash_hmac('sha256', '1300.{}', 'k3');
        var_dump(isTrusted('{}', 1300, $sent, 1000));
      output: bool(true)
    - name: From the future
      call: |
        $sent = hash_hmac('sha256', '1301.{}', 'k3');
        var_dump(isTrusted('{}', 1301, $sent, 1000));
      output: bool(false)
    - name: The time was altered
      call: |
        $sent = hash_hmac('sha256', '100.{}', 'k3');
        var_dump(isTrusted('{}', 990, $sent, 1000));
      output: bool(false)
  hint: Compare the text that the function signs with the text that the sender signs. Then try the subtraction with a time in the future.
  explanation: Signing the time stops anyone from changing it. `abs()` makes the window work both ways, since a negative age is always below 300.

- slug: top-up-once
  format: write
  title: Top up once
  prompt: |
    Add credit once for each event.

    Write the rest of `applyTopUp()`. `$record` stores an event's id and skips one that is already there. `$credit` adds an amount to the wallet.

    For a new id, run both and return `true`. For a repeat, leave the wallet alone and return `false`. Use `beginTransaction()`, so that the id isn't stored if `$credit` throws.
  database: wallet.sql
  require: [{ any: [beginTransaction], message: 'Start a transaction with `beginTransaction()`.' }]
  cases:
    - name: Two events
      call: |
        var_dump(applyTopUp($db, 'e1', 500));
        var_dump(applyTopUp($db, 'e2', 500));
        echo $db->query('SELECT pence FROM wallet')
            ->fetchColumn();
      output: "bool(true)\nbool(true)\n1000"
    - name: A repeat, then a new one
      call: |
        applyTopUp($db, 'e1', 300);
        var_dump(applyTopUp($db, 'e1', 300));
        applyTopUp($db, 'e2', 50);
        echo $db->query('SELECT pence FROM wallet')
            ->fetchColumn();
      output: "bool(false)\n350"
    - name: Handled yesterday
      sql: INSERT INTO events VALUES ('e9');
      call: |
        var_dump(applyTopUp($db, 'e9', 700));
        echo $db->query('SELECT pence FROM wallet')
            ->fetchColumn();
      output: "bool(false)\n0"
    - name: The credit fails
      sql: |
        CREATE TRIGGER reject_credit
        BEFORE UPDATE ON wallet BEGIN
          SELECT RAISE(ABORT, 'Wallet locked');
        END;
      call: |
        try {
            applyTopUp($db, 'e1', 300);
        } catch (Throwable $error) {
            if ($db->inTransaction()) {
                $db->rollBack();
            }
        }
        $sql = 'SELECT COUNT(*) FROM events';
        echo 'Stored ids: ';
        echo $db->query($sql)->fetchColumn();
      output: 'Stored ids: 0'
  hint: Insert first, then ask the statement how many rows it added. End the transaction whichever way it goes.
  explanation: The primary key decides whether the event is new, even if two copies arrive together. The [transaction](lesson:transactions) saves the id and the credit as one.

- slug: parcel-hook
  format: write
  title: A courier calls
  prompt: |
    Receive a courier's webhook.

    `$sent` should be the HMAC-SHA256 of the raw body alone, made with `$secret`. If it isn't, answer 403.

    A genuine body looks like `{"type":"delivered","parcel":"P4"}`. For that type, answer 200 with `{"closed":"P4"}`. For any other type, answer 204 with no body.

    `sendJson($status, $data)` and `sendError($status, $text)` end the script.
  env: { HOOK_SECRET: van-7 }
  files:
    json.php: { from: ../api/json.php }
  cases:
    - name: Delivered
      requests:
        - path: /hook
          headers: { Content-Type: application/json, X-Signature: '2f03cc68d7f7200ea15467aaa0f943f653d3ddda1d728124a8891884f049d606' }
          body: '{"type":"delivered","parcel":"P4"}'
          expect: { status: 200, json: { closed: P4 } }
    - name: Spaces in the body
      requests:
        - path: /hook
          headers: { Content-Type: application/json, X-Signature: '31842fb79f2dd9aa3823d0b872374deaf80ea7f360f305b71b6617223b52661b' }
          body: '{"parcel": "P9", "type": "delivered"}'
          expect: { status: 200, json: { closed: P9 } }
    - name: Another type
      requests:
        - path: /hook
          headers: { Content-Type: application/json, X-Signature: '0938b519b89deb8c8ea75a73ff0ab3549c42e6dec6b8cbfd50889fbcb5d425c3' }
          body: '{"type":"loaded","parcel":"P4"}'
          expect: { status: 204, body: '' }
    - name: Altered or unsigned
      requests:
        - path: /hook
          headers: { Content-Type: application/json, X-Signature: '2f03cc68d7f7200ea15467aaa0f943f653d3ddda1d728124a8891884f049d606' }
          body: '{"type":"delivered","parcel":"P5"}'
          expect: { status: 403 }
        - { path: /hook, json: { type: loaded, parcel: P5 }, expect: { status: 403 } }
  hint: Keep the body as text until the signature has passed.
  explanation: Verify first, decode second. A type that you don't need still gets a success, so the courier doesn't send it again.
