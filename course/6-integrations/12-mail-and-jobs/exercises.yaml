- slug: crash-between
  format: choice
  title: A crash at a bad moment
  prompt: |
    What happens on the worker's next run?

    It sends a waiting email, then loses power before it can update the row.
  options:
    - text: The email is sent again
      correct: true
    - text: The email is skipped as already sent
      feedback: The worker knows only what the table says, and the row still says `waiting`.
    - text: The database takes the first email back
      feedback: A database can undo its own changes, but not something that has left the server.
    - text: The job is marked as failed
      feedback: Nothing recorded a failure. The row looks as if it had never been tried.
  hint: What does the row's status say after the crash?
  explanation: The job is still waiting, so it runs again. Marking it before sending would risk losing the email, which is usually worse than a duplicate.

- slug: carry-on
  format: blank
  title: One failure, no pile-up
  prompt: Let the worker carry on after a failed job.
  files:
    sender.php: { from: sender.php }
  code: |
    <?php
    require __DIR__ . '/sender.php';
    $queue = [
        'bo@down.example',
        'ida@example.com',
    ];
    foreach ($queue as $email) {
        ___ {
            printMail($email, 'Hello');
        } ___ (RuntimeException $error) {
            echo "Will retry\n";
            ___;
        }
        echo "Marked as sent\n";
    }
  blanks: [[try], [catch], [continue]]
  wrongChips: [break, finally, exit]
  output: "Will retry\nHello to ida@example.com\nMarked as sent"
  hint: A failed job must skip the last line of the loop without ending the loop.
  explanation: Catching inside the loop contains the failure, and `continue` moves on without marking the job as sent.

- slug: safe-headers
  format: fix
  title: Guard the headers
  prompt: |
    Stop header injection in a contact form.

    `buildHeaders($email, $subject)` should return `null` if `$email` isn't a valid address, or if either value contains `\r` or `\n`. Otherwise it returns the two lines as it does now.
  cases:
    - name: An honest message
      call: echo buildHeaders('uma@example.com', 'Altos');
      output: "Reply-To: uma@example.com\nSubject: Altos"
    - name: A header in the address
      call: |
        $email = "a@example.com\r\nBcc: b@example.com";
        var_dump(buildHeaders($email, 'Hi'));
      output: 'NULL'
    - name: Either kind of line break
      call: |
        $email = 'a@example.com';
        var_dump(buildHeaders($email, "Hi\nBcc: x"));
        var_dump(buildHeaders($email, "Hi\rBcc: x"));
      output: "NULL\nNULL"
    - name: A break inside quotes
      call: |
        $email = '"a\\' . "\n" . 'b"@example.com';
        var_dump(buildHeaders($email, 'Hi'));
      output: 'NULL'
    - name: Not an address
      call: var_dump(buildHeaders('uma', 'Hi'));
      output: 'NULL'
  hint: '`filter_var()` knows what an address looks like. Then look in both values for each of the two characters.'
  explanation: '`FILTER_VALIDATE_EMAIL` isn''t enough by itself, because it accepts some quoted addresses that hold a line break. A lone `\n` or `\r` can end a line, so neither value may contain one.'

- slug: drain-outbox
  format: write
  title: Write the worker
  prompt: |
    Send the waiting mail.

    For each job in `$jobs`, call `printMail()` with its `email` and `subject`. Then run `$update` with the new status and the job's `id`.

    The status is `sent`, unless `printMail()` throws a `RuntimeException`. Then it is `failed` if the job already had 2 or more `tries`, and otherwise `waiting`. Print nothing yourself.
  database: choir.sql
  files:
    sender.php: { from: sender.php }
  cases:
    - name: One goes, one waits
      after: |
        $sql = 'SELECT * FROM outbox';
        foreach ($db->query($sql) as $row) {
            echo "{$row['status']} {$row['tries']}\n";
        }
      output: "Ticket 1 to efua@example.com\nsent 1\nwaiting 1"
    - name: The third try
      sql: UPDATE outbox SET tries = 2;
      after: |
        $sql = 'SELECT * FROM outbox';
        foreach ($db->query($sql) as $row) {
            echo "{$row['status']} {$row['tries']}\n";
        }
      output: "Ticket 1 to efua@example.com\nsent 3\nfailed 3"
    - name: A job after a failure
      sql: |
        UPDATE outbox SET tries = 1;
        UPDATE outbox SET status = 'sent' WHERE id = 1;
        INSERT INTO outbox (email, subject)
        VALUES ('raj@example.com', 'Ticket 3');
      after: |
        $sql = 'SELECT * FROM outbox';
        foreach ($db->query($sql) as $row) {
            echo "{$row['status']} {$row['tries']}\n";
        }
      output: "Ticket 3 to raj@example.com\nsent 1\nwaiting 2\nsent 1"
  hint: Choose the status inside a `try` and its `catch`, then update the row once, after both.
  explanation: Each job gets its own `try`, so a failure costs only that job. The limit keeps a hopeless address from being tried for ever.
