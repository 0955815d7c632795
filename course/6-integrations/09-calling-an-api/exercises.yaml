- slug: curl-and-500
  format: choice
  title: Did it work?
  prompt: |
    What does this print?

    The route answers with status 500.
  code: |
    <?php
    $api = 'https://api.trunkline.test';
    $curl = curl_init("$api/status/500");
    curl_setopt_array($curl, [
        CURLOPT_RETURNTRANSFER => true,
        CURLOPT_TIMEOUT => 3,
    ]);
    echo get_debug_type(curl_exec($curl));
  options:
    - { output: string, correct: true }
    - output: bool
      feedback: You get `false` when no reply arrives. A 500 is a reply.
    - output: int
      feedback: The status comes from `curl_getinfo()`.
    - output: array
      feedback: curl hands you text. Decoding it is your job.
  hint: Did the server answer?
  explanation: '`curl_exec()` returns the body whatever the status, so a test for `false` doesn''t prove that a call succeeded.'

- slug: keep-the-error
  format: blank
  title: Hear the refusal
  prompt: Keep the body of a 401 response.
  code: |
    <?php
    $context = ___([
        ___ => [
            'timeout' => 3,
            ___ => true,
        ],
    ]);
    echo file_get_contents(
        'https://api.trunkline.test/me',
        context: $context,
    );
  blanks: [[stream_context_create], ["'http'"], ["'ignore_errors'"]]
  wrongChips: [curl_init, "'https'", "'follow_location'"]
  output: '{"error":"Missing or invalid token"}'
  hint: Plain and secure addresses share one group of options.
  explanation: The options live under `http` for both kinds of address. With `ignore_errors`, you get the body whatever the status.

- slug: missing-book
  format: fix
  title: A title, or nothing
  prompt: |
    Repair the title look-up.

    `fetchTitle(int $id): ?string` should return the book's `title`, or `null` if the status isn't 200. It must print nothing and raise no warning.
  noWarnings: true
  cases:
    - name: Book 2
      call: echo fetchTitle(2);
      output: Frankenstein
    - name: Book 9
      call: echo fetchTitle(9);
      output: Things Fall Apart
    - name: No such book
      call: var_dump(fetchTitle(99));
      output: 'NULL'
  hint: Run a case and see where the body goes. Then ask the handle how the request went.
  explanation: '`CURLOPT_RETURNTRANSFER` makes curl return the body. `curl_getinfo()` gives the status, which is 0 if no reply came.'

- slug: search-titles
  format: write
  title: Search the catalogue
  prompt: |
    Find books by part of their title.

    `GET /books?q=TEXT` replies with `{"data":[...]}`, where each book has a `title`. Write `searchTitles(string $text): array` to return the list of titles in that reply.

    The text may contain spaces or `&`. Use either kind of client.
  cases:
    - name: Two matches
      call: echo implode("\n", searchTitles('the'));
      output: "The Time Machine\nThe War of the Worlds"
    - name: A space
      call: echo implode("\n", searchTitles('fall ap'));
      output: Things Fall Apart
    - name: An ampersand
      call: echo count(searchTitles('Emma&Co'));
      output: '0'
  hint: Let PHP build the query string. A function from the array lessons picks one column out of rows.
  explanation: Pasted into the address, `Emma&Co` would search for `Emma`. `http_build_query()` encodes the `&`, so it stays part of the text.

- slug: post-a-book
  format: fix
  title: The API can't read it
  prompt: |
    Send the new book as JSON.

    `postBook($path, $book)` should make a POST with `$book` as its JSON body and the header `Content-Type: application/json`. It returns the decoded reply.

    The route `/echo` describes the request that it received.
  cases:
    - name: What was sent
      call: |
        $book = ['year' => 1922];
        $request = postBook('/echo', $book);
        $headers = $request['headers'];
        echo $request['method'], "\n";
        echo $headers['content-type'], "\n";
        echo json_decode($request['body'])->year;
      output: "POST\napplication/json\n1922"
    - name: A new book
      call: |
        $book = postBook('/books', [
            'title' => 'Passing',
            'author' => 'Nella Larsen',
        ]);
        echo $book['id'], ' ', $book['title'];
      output: 13 Passing
    - name: No author
      call: |
        $book = ['title' => 'Ice'];
        $reply = postBook('/books', $book);
        echo $reply['error'];
      output: Validation failed
  hint: Run the tests and see what `/echo` received. Three things about the request are wrong.
  explanation: A context makes a GET unless `method` says otherwise. The body and its `Content-Type` must agree, or the API can't read it.

- slug: change-price
  format: write
  title: Change a price
  prompt: |
    Update a book with an authorised request.

    `setPrice(int $id, int $pence): ?int` sends `PATCH /books/ID` with a JSON body like `{"price":450}`. It needs the header `Authorization: Bearer TOKEN`, with the value of `$token`.

    Return the `price` from the reply if the status is 200, and otherwise `null`.
  env: { BOOKS_TOKEN: practice-token }
  cases:
    - name: The price changes
      call: |
        var_dump(setPrice(6, 450));
        $json = file_get_contents(API . '/books/6');
        echo json_decode($json, true)['price'];
      output: "int(450)\n450"
    - name: Another book
      call: var_dump(setPrice(12, 1200));
      output: int(1200)
    - name: No such book
      call: var_dump(setPrice(99, 450));
      output: 'NULL'
    - name: An expired token
      env: { BOOKS_TOKEN: last-year }
      call: var_dump(setPrice(6, 450));
      output: 'NULL'
  hint: Add one header, an option for the method and an option for the body. Then execute the handle.
  explanation: '`CURLOPT_CUSTOMREQUEST` names the method and `CURLOPT_POSTFIELDS` carries the body. A 401 or a 404 still returns text, so the status decides.'
