- slug: fresh-each-time
  format: choice
  lesson: request-and-response
  prompt: What does a visitor see on their third request to this page?
  code: |
    <?php
    header('Content-Type: text/plain');
    $count ??= 0;
    $count++;
    echo "Request $count";
  request: { path: / }
  options:
    - output: Request 1
      correct: true
    - output: Request 3
      feedback: An ordinary variable is gone as soon as its request ends.
    - output: Request 0
      feedback: '`$count++` runs before the `echo`.'
  explanation: Each request runs the script from the top, with no variables left from the one before.

- slug: blank-first-line
  format: choice
  lesson: request-and-response
  prompt: |
    Where is the fault?

    A `header()` call on line 9 warns: "headers already sent by (output started at index.php:1)".
  options:
    - text: Something is printed on line 1
      correct: true
    - text: The header on line 9 is misspelt
      feedback: Line 9 is only where PHP noticed. Any header would be too late by then.
    - text: A script may call `header()` only once
      feedback: You can add as many headers as you like, until the output begins.
    - text: The browser sent the same header first
      feedback: A request's headers are separate from those of the response.
  explanation: The words "output started at" give the place. On line 1, suspect a space or blank line before `<?php`.

- slug: when-to-escape
  format: choice
  lesson: safe-html
  prompt: When should a customer's name be escaped?
  options:
    - text: As it is printed into HTML
      correct: true
    - text: As soon as it arrives
      feedback: The codes would then spoil its length, comparisons and any use outside HTML.
    - text: When it arrives, and again when it is printed
      feedback: Escaping twice shows the reader codes such as `&amp;`.
    - text: Only if it contains `<script>`
      feedback: Many other tags, and even a lone quote, can do harm.
  explanation: Keep the real text in your variables, and escape it once at the point where it joins the HTML.

- slug: template-condition
  format: blank
  lesson: safe-html
  prompt: Print the note safely, if there is one.
  code: |
    <?php $note = 'Under <5 kg'; ?>
    <?php if ($note !== ''): ?>
    <p><?= ___($note) ?></p>
    <?php ___; ?>
  blanks: [[htmlspecialchars], [endif]]
  wrongChips: [trim, endforeach, end]
  output: <p>Under &lt;5 kg</p>
  explanation: '`htmlspecialchars()` turns the `<` into a code, and `endif` closes an `if` that was opened with a colon.'

- slug: once-and-again
  format: choice
  lesson: layouts
  prompt: What does this script print?
  code: |
    <?php
    require __DIR__ . '/star.php';
    require_once __DIR__ . '/star.php';
    require __DIR__ . '/star.php';
  files:
    star.php: |
      <?php
      echo '*';
  options:
    - output: '**'
      correct: true
    - output: '*'
      feedback: A plain `require` runs the file whatever has happened before.
    - output: '***'
      feedback: '`require_once` skips a file that was loaded in any way, even by plain `require`.'
  explanation: Lines 2 and 4 run the file. Line 3 sees that it has been loaded and skips it.

- slug: missing-include
  format: choice
  lesson: layouts
  prompt: What happens when `include` can't find its file?
  options:
    - text: PHP warns and carries on
      correct: true
    - text: The script stops with a fatal error
      feedback: That is what `require` does.
    - text: PHP skips the line without a word
      feedback: It does report the problem, with a warning.
  explanation: The rest of the page runs without the missing part. Use `require` for anything that the page can't do without.

- slug: unencoded-ampersand
  format: choice
  lesson: query-strings
  prompt: What does this print for `/?dish=fish&chips`?
  code: |
    <?php
    header('Content-Type: text/plain');
    echo $_GET['dish'] ?? 'nothing';
  request: { path: '/?dish=fish&chips' }
  options:
    - output: fish
      correct: true
    - output: fish&chips
      feedback: To be part of a value, the `&` would have to be encoded as `%26`.
    - output: fish chips
      feedback: It is `+` that stands for a space.
    - output: nothing
      feedback: The first pair is complete, so `dish` is set.
  explanation: The `&` starts a new pair, named `chips`. `http_build_query()` would have encoded it.

- slug: parse-a-list
  format: blank
  lesson: query-strings
  prompt: Count the seats in this query string.
  code: |
    <?php
    $query = 'row=F&seat[]=4&seat[]=5';
    ___($query, $values);
    echo count($values[___]);
  blanks: [[parse_str], ["'seat'"]]
  wrongChips: [http_build_query, "'seat[]'", explode]
  output: '2'
  explanation: '`parse_str()` fills its second argument. The brackets make a list, and are not part of the key.'

- slug: form-for-get
  format: choice
  lesson: forms
  prompt: Which form should use `method="get"`?
  options:
    - text: A recipe search
      correct: true
    - text: A sign-in form
      feedback: The password would end up in the address, the history and the logs.
    - text: A button that deletes a photo
      feedback: Anything that makes a change should use POST.
    - text: A pizza order
      feedback: Opening the address again would order another pizza.
  explanation: A search changes nothing, and having it in the address lets people bookmark and share it.

- slug: both-arrays
  format: choice
  lesson: forms
  prompt: |
    What does this page print?

    A form posts the field `nights=3` to the address `/?room=8`.
  code: |
    <?php
    $room = (int) ($_POST['room'] ?? 0);
    $stay = (int) ($_POST['nights'] ?? 0);
    echo "Room $room, $stay nights";
  request: { path: '/?room=8', form: { nights: '3' } }
  options:
    - output: Room 0, 3 nights
      correct: true
    - output: Room 8, 3 nights
      feedback: The room is in the query string, which fills `$_GET` even during a POST.
    - output: Room 8, 0 nights
      feedback: '`$_POST` holds the fields in the body, and `nights` is one of them.'
  explanation: One request can fill both arrays. The address goes to `$_GET` and the body to `$_POST`.

- slug: menu-is-no-guard
  format: choice
  lesson: validation
  prompt: |
    What can `$_POST['size']` be?

    The form has a `required` menu named `size`, offering S, M and L.
  options:
    - text: Any string, an array, or missing
      correct: true
    - text: Only S, M or L
      feedback: A visitor can edit the form, or send a request without it.
    - text: Any string, but it is never missing
      feedback: '`required` is a check made by the browser. PHP knows nothing about it.'
  explanation: HTML can't limit what is sent to your server. Check the value against an allow-list in PHP.

- slug: chained-checks
  format: choice
  lesson: validation
  prompt: Both fields are wrong. What does this print?
  code: |
    <?php
    $name = '';
    $age = 'ten';
    $errors = [];
    if ($name === '') {
        $errors['name'] = 'Name?';
    } elseif (!ctype_digit($age)) {
        $errors['age'] = 'Age?';
    }
    echo implode(' ', $errors);
  options:
    - output: Name?
      correct: true
    - output: Name? Age?
      feedback: An `elseif` is tried only when the test before it was false.
    - output: Age?
      feedback: The name is tested first, and its branch runs.
  explanation: The chain stops at the first problem. Give each field its own `if`, so that the visitor sees every error at once.

- slug: wrong-method-status
  format: choice
  lesson: routes-and-redirects
  prompt: |
    Which status should the router send?

    `/contact` has a handler for GET only, and a POST arrives for it.
  options:
    - text: '405'
      correct: true
    - text: '404'
      feedback: That says that the path doesn't exist, but it does.
    - text: '422'
      feedback: That is for a form whose values fail validation.
    - text: '500'
      feedback: Nothing has gone wrong on the server. The request is at fault.
  explanation: 'A known path with the wrong method is a 405, sent here with `Allow: GET`.'

- slug: below-the-redirect
  format: choice
  lesson: routes-and-redirects
  prompt: 'What happens to the lines after `header(''Location: /'')`?'
  options:
    - text: They run as usual
      correct: true
    - text: They are skipped
      feedback: '`header()` only adds a header. Stopping takes `exit`.'
    - text: They run during the next request
      feedback: The next request starts its script from the top.
  explanation: The script carries on, even though the visitor won't see its page. Follow every redirect with `exit`.

- slug: delete-a-cookie
  format: choice
  lesson: cookies
  prompt: How do you remove a cookie from the browser?
  options:
    - text: Set it again with a past expiry
      correct: true
    - text: Remove its key from `$_COOKIE` with `unset()`
      feedback: That changes PHP's copy for this request. The browser never hears of it.
    - text: Stop calling `setcookie()` for it
      feedback: The browser keeps sending a cookie until it expires.
  explanation: Send the same name and path with a time that has passed, and the browser discards the cookie.

- slug: meaning-of-httponly
  format: choice
  lesson: cookies
  prompt: What does a cookie's `httponly` option do?
  options:
    - text: Hides it from JavaScript
      correct: true
    - text: Stops the visitor from editing it
      feedback: No option can do that. The cookie is on their device.
    - text: Sends it only over HTTPS
      feedback: That is the `secure` option.
    - text: Keeps it off requests from other sites
      feedback: That is the job of `samesite`.
  explanation: An HttpOnly cookie travels with requests, but scripts on the page can't read it.

- slug: copy-of-the-basket
  format: choice
  lesson: sessions
  prompt: What does this page print?
  code: |
    <?php
    session_start();
    $_SESSION['bag'] = ['soap'];

    $bag = $_SESSION['bag'];
    $bag[] = 'comb';
    echo implode(', ', $_SESSION['bag']);
  request: { path: / }
  options:
    - output: soap
      correct: true
    - output: soap, comb
      feedback: Assigning an array makes a copy, and only the copy gains the comb.
    - output: comb
      feedback: Nothing replaces the array that is in the session.
  explanation: '`$bag` is a copy. To keep the change, store it back with `$_SESSION[''bag''] = $bag`.'

- slug: strict-mode
  format: choice
  lesson: sessions
  prompt: In strict mode, what does PHP do with a session ID that it doesn't know?
  options:
    - text: Issues a new ID
      correct: true
    - text: Starts a session under that ID
      feedback: That is what happens with strict mode off.
    - text: Stops with a fatal error
      feedback: Sessions expire all the time, so an unknown ID is no emergency.
    - text: Answers with status 403
      feedback: The page runs normally, with an empty session.
  explanation: The visitor gets an empty session under an ID that PHP chose, so nobody can pick their own.

- slug: compare-tokens
  format: blank
  lesson: csrf-tokens
  prompt: Keep the existing token, then compare it safely.
  code: |
    <?php
    $token = 'a81f';
    $sent = 'a81f';

    $token ___ bin2hex(random_bytes(32));
    echo ___($token, $sent)
        ? 'Accepted' : 'Refused';
  blanks: [['??='], [hash_equals]]
  wrongChips: ['=', '.=', bin2hex]
  output: Accepted
  explanation: '`??=` makes a token only when there is none. `hash_equals()` compares without hinting at how close a guess was.'

- slug: delete-by-link
  format: choice
  lesson: csrf-tokens
  prompt: |
    Can another site trigger this deletion?

    Opening `/delete?id=4` removes a signed-in user's photo. The session cookie is `SameSite=Lax`, and every POST needs a token.
  options:
    - text: Yes, with an ordinary link
      correct: true
    - text: No, because it lacks the token
      feedback: The token is checked for POST, and this is a GET.
    - text: No, because of SameSite
      feedback: A Lax cookie is still sent when someone follows a link to your site.
  explanation: Both defences assume that a GET is harmless. Make the deletion a POST with a token.

- slug: why-regenerate
  format: choice
  lesson: signing-in
  prompt: Why call `session_regenerate_id(true)` at sign-in?
  options:
    - text: To make the earlier ID useless
      correct: true
    - text: To empty `$_SESSION`
      feedback: The data is kept, so a basket survives. Only the ID changes.
    - text: To encrypt the password in the session
      feedback: It encrypts nothing, and the password doesn't belong in the session.
  explanation: Someone may know the ID from before the sign-in. Replacing it stops them from sharing the signed-in session.

- slug: same-password
  format: choice
  lesson: signing-in
  prompt: Two members choose the same password. What does `password_hash()` give them?
  options:
    - text: Different hashes, and both work
      correct: true
    - text: The same hash
      feedback: Each call mixes in a new random salt.
    - text: Different hashes, and only the newer works
      feedback: Each hash holds its own salt, so each can be checked by itself.
  explanation: Thanks to the salt, a stolen list doesn't even show who shares a password.

- slug: unmoved-upload
  format: choice
  lesson: uploads
  prompt: What happens to an upload that your script doesn't move?
  options:
    - text: It is deleted as the request ends
      correct: true
    - text: It stays until the visitor's session ends
      feedback: Uploads have nothing to do with sessions.
    - text: It is saved beside the script
      feedback: PHP puts it in a temporary place. Choosing a lasting one is up to you.
  explanation: The file at `tmp_name` lasts for one request. Keep it with `move_uploaded_file()`.

- slug: empty-files-array
  format: choice
  lesson: uploads
  prompt: |
    What is the likely cause?

    After a form is sent, `$_FILES` is empty and `$_POST['cv']` holds the text `cv.pdf`.
  options:
    - text: The form has no `enctype`
      correct: true
    - text: The file is over the size limit
      feedback: A file that is too large never turns into a text field.
    - text: The form uses GET
      feedback: Then `$_POST` would be empty as well.
    - text: The input has no `name`
      feedback: It has one, `cv`, or nothing would have been sent for it.
  explanation: Without `enctype="multipart/form-data"`, the browser sends the file's name and leaves its contents behind.
