- slug: open-for-writing
  format: choice
  lesson: files-and-streams
  prompt: What does this print?
  code: |
    <?php
    file_put_contents('log.txt', 'Monday');
    $file = fopen('log.txt', 'w');
    fclose($file);
    var_dump(file_get_contents('log.txt'));
  options:
    - { output: 'string(0) ""', correct: true }
    - output: string(6) "Monday"
      feedback: Mode `w` doesn't wait for a write before it erases.
    - output: bool(false)
      feedback: The file still exists, so reading it succeeds.
  explanation: Opening with `w` empties a file at once. Mode `a` keeps what is there.

- slug: traversal
  format: choice
  lesson: files-and-streams
  prompt: |
    What is the danger here?

    A page reads `"menus/$name"`, with `$name` from the query string. It checks `is_file()` first.
  options:
    - text: '`../` can reach other files'
      correct: true
    - text: None, because `is_file()` is checked
      feedback: Your private files exist too, so they pass that test.
    - text: None, because the path starts with `menus/`
      feedback: A path can enter a directory and then climb out of it.
  explanation: '`menus/../config.php` is a real file. Check the name against a strict pattern or a list before you use it.'

- slug: doubled-quote
  format: choice
  lesson: csv
  prompt: What does this print?
  code: |
    <?php
    $line = '"12"" pizza",950';
    $row = str_getcsv($line, escape: '');
    echo $row[0];
  options:
    - { output: '12" pizza', correct: true }
    - output: 12"" pizza
      feedback: The quote is doubled only in the file. Reading turns it back into one.
    - output: '12'
      feedback: Two quotes together don't end the field.
    - output: 12 pizza
      feedback: Only the outer quotes are removed altogether.
  explanation: Inside a quoted field, two quotes stand for one.

- slug: name-the-columns
  format: blank
  lesson: csv
  prompt: Give each field the name of its column.
  code: |
    <?php
    $names = ['city', 'rain'];
    $row = str_getcsv('Lima,2', escape: '');
    $day = ___(___, $row);
    echo $day['city'];
  blanks: [[array_combine], [$names]]
  wrongChips: [array_column, implode, $row]
  output: Lima
  explanation: '`array_combine()` takes the keys first and the values second.'

- slug: single-quoted-json
  format: choice
  lesson: json
  prompt: What does this print?
  code: |
    <?php
    $json = "{'size': 9}";
    $shoe = json_decode($json, true);
    echo get_debug_type($shoe);
  options:
    - { output: 'null', correct: true }
    - output: array
      feedback: JSON allows only double quotes around its keys and strings.
    - text: Nothing, because it throws an exception
      feedback: That needs the flag `JSON_THROW_ON_ERROR`.
  explanation: Single quotes make this invalid JSON, and by default `json_decode()` answers with `null`.

- slug: valid-json
  format: choice
  lesson: json
  prompt: What do you know when `json_validate($body)` is true?
  options:
    - text: The text can be decoded
      correct: true
    - text: It will decode to an array
      feedback: '`42` and `null` are valid JSON too.'
    - text: It has the fields that you need
      feedback: The function knows nothing about your fields.
    - text: Its strings are safe to put in HTML
      feedback: A JSON string can hold any tag, so it still needs escaping.
  explanation: Only the syntax has been checked. The shape and the values are still up to you.

- slug: repeated-element
  format: choice
  lesson: xml-feeds
  prompt: What does this print?
  code: |
    <?php
    $line = simplexml_load_string(
        '<line><stop>Pier</stop>'
        . '<stop>Zoo</stop></line>',
    );
    $last = $line->stop[1];
    echo $last, ' ';
    echo $last === 'Zoo' ? 'yes' : 'no';
  options:
    - { output: Zoo no, correct: true }
    - output: Zoo yes
      feedback: It prints like a string, but `$last` is an object.
    - output: Pier no
      feedback: Repeated elements are counted from 0.
  explanation: An element is never identical to a string. Cast it with `(string)` first.

- slug: noent-flag
  format: choice
  lesson: xml-feeds
  prompt: |
    What should you do with this flag?

    An old importer passes `LIBXML_NOENT` when it loads XML that customers upload.
  options:
    - text: Remove it, as it can expose files
      correct: true
    - text: Keep it, as it switches entities off
      feedback: The name suggests that, but it switches entity substitution on.
    - text: Keep it, or `&amp;` won't be decoded
      feedback: The built-in entities are decoded without any flag.
  explanation: With that flag, a document can pull a file from your server into its own text. This is the XXE attack.

- slug: same-moment
  format: choice
  lesson: dates
  prompt: What does this print?
  code: |
    <?php
    $utc = new DateTimeImmutable('@7200');
    $zone = new DateTimeZone('Africa/Lagos');
    // Lagos is one hour ahead of UTC.
    $lagos = $utc->setTimezone($zone);
    echo $lagos->getTimestamp();
  options:
    - { output: '7200', correct: true }
    - output: '10800'
      feedback: The clock reads an hour later, but no time has passed.
    - output: '3600'
      feedback: An offset is never taken from a timestamp, which always counts in UTC.
  explanation: '`setTimezone()` changes how a moment is shown. Its timestamp is the same all over the world.'

- slug: trial-ends
  format: blank
  lesson: dates
  prompt: Find when a trial ends, then how many days it lasts.
  code: |
    <?php
    $start = new DateTimeImmutable(
        '2026-02-10T00:00:00Z',
    );
    $end = $start->___('+1 month');
    echo $start->___($end)->days;
  blanks: [[modify], [diff]]
  wrongChips: [format, setTimezone]
  output: '28'
  explanation: '`modify()` moves to 10 March, and `diff()` finds that this February made the month 28 days long.'

- slug: env-off
  format: blank
  lesson: settings-and-logs
  prompt: |
    Read a switch from the environment.

    `SALE` is set to `off`.
  env: { SALE: 'off' }
  code: |
    <?php
    var_dump(filter_var(
        ___('SALE'),
        ___,
    ));
  blanks: [[getenv], [FILTER_VALIDATE_BOOL]]
  wrongChips: [error_log, FILTER_DEFAULT]
  output: bool(false)
  explanation: '`getenv()` gives the string `off`, which is truthy. The filter turns it into a real `false`.'

- slug: committed-key
  format: choice
  lesson: settings-and-logs
  prompt: |
    What is left to do?

    A live API key was in a PHP file in a shared project. You have moved it to an environment variable.
  options:
    - text: Replace it with a new key
      correct: true
    - text: Nothing, now that the file is clean
      feedback: Old copies and the version history still hold the key.
    - text: Log the key so that it can't be lost
      feedback: That would put it in one more place that gets copied and kept.
  explanation: A secret that has been shared stays shared. Cancel it, and keep its replacement out of the code.

- slug: after-delete
  format: choice
  lesson: building-an-api
  prompt: A DELETE succeeded and there is nothing to send back. Which status says so?
  options:
    - { text: '204', correct: true }
    - text: '201'
      feedback: That announces that something was created.
    - text: '404'
      feedback: That is for the next request, which will find nothing there.
    - text: '303'
      feedback: A redirect suits a browser after a form. An API client needs none.
  explanation: '204 No Content is a success with an empty body.'

- slug: json-is-not-a-form
  format: choice
  lesson: building-an-api
  prompt: |
    What is the reply?

    A client posts the JSON `{"size":"M"}`.
  code: |
    <?php
    header('Content-Type: application/json');
    $size = $_POST['size'] ?? 'none';
    echo json_encode(['size' => $size]);
  request: { path: /shirts, json: { size: M } }
  options:
    - { output: '{"size":"none"}', correct: true }
    - output: '{"size":"M"}'
      feedback: PHP doesn't decode a JSON body for you.
    - output: '{"size":null}'
      feedback: '`??` replaces a missing value with the one on its right.'
  explanation: '`$_POST` holds only form fields. JSON has to be read from `php://input` and decoded.'

- slug: what-cors-stops
  format: choice
  lesson: protecting-an-api
  prompt: |
    Can a stranger's PHP script read this API?

    It needs no token, and its CORS header names only your own site.
  options:
    - text: Yes, as only browsers apply CORS
      correct: true
    - text: No, PHP answers it with a 403
      feedback: A CORS header refuses nothing. Your script runs and replies as usual.
    - text: No, curl throws the reply away
      feedback: curl pays no attention to CORS headers.
  explanation: CORS limits what pages in a browser may read. To limit who may call an API, require a token.

- slug: store-a-token
  format: choice
  lesson: protecting-an-api
  prompt: What should your database hold for each client's API token?
  options:
    - text: Its SHA-256 hash
      correct: true
    - text: The token itself, since it is random
      feedback: Anyone who saw a backup could then call the API as that client.
    - text: The token after `bin2hex()`
      feedback: Hex is only another way to write the same bytes, and is easily reversed.
  explanation: You can hash an incoming token and look it up, but a thief can't turn the hash back into a token.

- slug: printed-by-curl
  format: choice
  lesson: calling-an-api
  prompt: |
    Which option is missing?

    An API's raw JSON appears at the top of your page, and `curl_exec()` returns `true`.
  options:
    - text: '`CURLOPT_RETURNTRANSFER`'
      correct: true
    - text: '`CURLOPT_HTTPHEADER`'
      feedback: Headers affect what the API sends, but not where curl puts it.
    - text: '`CURLOPT_CUSTOMREQUEST`'
      feedback: That chooses the method. This request has already worked.
  explanation: By default curl prints the body. `CURLOPT_RETURNTRANSFER` makes it return the body as a string.

- slug: send-a-token
  format: blank
  lesson: calling-an-api
  prompt: Send the token with the request.
  env: { BOOKS_TOKEN: practice-token }
  code: |
    <?php
    $token = getenv('BOOKS_TOKEN');
    $line = "Authorization: ___ $token";
    $context = stream_context_create([
        'http' => [
            ___ => $line,
            'timeout' => 3,
        ],
    ]);
    $body = file_get_contents(
        'https://api.trunkline.test/me',
        context: $context,
    );
    echo json_decode($body, true)['name'];
  blanks: [[Bearer], ["'header'"]]
  wrongChips: [Cookie, "'content'", "'token'"]
  output: Ana Ruiz
  explanation: A token travels in the `Authorization` header, after the word `Bearer`.

- slug: why-back-off
  format: choice
  lesson: unreliable-apis
  prompt: Why make the pause longer after each failed attempt?
  options:
    - text: To give the server room to recover
      correct: true
    - text: So that a POST can't take effect twice
      feedback: Waiting doesn't undo the first POST. That takes an idempotency key.
    - text: So that you need no limit on attempts
      feedback: You still need one, because the server may be down for hours.
  explanation: Quick retries add to the load of a server that is already struggling. Backoff eases it.

- slug: long-retry-after
  format: choice
  lesson: unreliable-apis
  prompt: |
    What should the page do?

    A weather API answers 429 with `Retry-After: 600`. A visitor is waiting, and your cached forecast expired a minute ago.
  options:
    - text: Show the stale forecast
      correct: true
    - text: Sleep for 600 seconds, then retry
      feedback: No visitor will wait ten minutes for a page.
    - text: Sleep for 600 milliseconds, then retry
      feedback: '`Retry-After` counts in seconds, so you would be refused again.'
    - text: Cache the 429's body as the forecast
      feedback: That would replace useful data with an error message.
  explanation: A slightly old forecast is better than none. Ask again once the ten minutes are up.

- slug: what-signature-proves
  format: choice
  lesson: webhooks
  prompt: What does a correct HMAC signature prove about a body?
  options:
    - text: A holder of the secret signed it
      correct: true
    - text: Nobody else could read it on the way
      feedback: A signature hides nothing. Privacy comes from HTTPS.
    - text: This is the first time that it was sent
      feedback: An exact copy carries an equally correct signature.
  explanation: It shows who wrote the text and that it is unchanged. Timestamps and event ids deal with copies.

- slug: count-once
  format: choice
  lesson: webhooks
  prompt: What does this print?
  code: |
    <?php
    $db = new PDO('sqlite::memory:');
    $db->exec('CREATE TABLE events
        (id TEXT PRIMARY KEY)');
    $insert = $db->prepare(
        'INSERT INTO events VALUES (?)
         ON CONFLICT DO NOTHING',
    );
    foreach (['a', 'a', 'b'] as $id) {
        $insert->execute([$id]);
        echo $insert->rowCount();
    }
  options:
    - { output: '101', correct: true }
    - output: '112'
      feedback: '`rowCount()` counts what the last statement changed, not the table''s rows.'
    - output: '111'
      feedback: The second insert succeeds, but it adds no row.
    - text: '`1`, then an exception'
      feedback: '`ON CONFLICT DO NOTHING` skips the repeat quietly.'
  explanation: A count of 0 marks a repeated event, which is how a receiver knows to do nothing more.

- slug: queue-in-transaction
  format: choice
  lesson: mail-and-jobs
  prompt: Why insert an order and its outbox row in one transaction?
  options:
    - text: Both are saved, or neither is
      correct: true
    - text: The commit sends the email
      feedback: A commit only saves rows. The worker does the sending later.
    - text: The email can then never go twice
      feedback: A worker that crashes after sending can still repeat it.
  explanation: Nobody is thanked for an order that failed, and no saved order is left without its email.

- slug: dangerous-break
  format: choice
  lesson: mail-and-jobs
  prompt: Where could a visitor's line break add a recipient to an email?
  options:
    - text: In the reply address
      correct: true
    - text: In the middle of the body
      feedback: The headers have ended by then, so a new line is only text.
    - text: Nowhere, after `htmlspecialchars()`
      feedback: That function is for HTML, and leaves line breaks as they are.
  explanation: '`Reply-To` is a header, so a line break in it can start another one, such as `Bcc`.'
