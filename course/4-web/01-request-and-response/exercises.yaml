- slug: which-status
  format: choice
  title: Which status?
  prompt: Which status code does this page send?
  code: |
    <?php
    header('Content-Type: text/plain');
    echo '404 Not Found';
  request: { path: / }
  options:
    - text: '200'
      correct: true
    - text: '404'
      feedback: Those digits are only text in the body. PHP doesn't read what you print.
    - text: '500'
      feedback: A 500 means that the script failed. This one runs to its end.
    - text: None at all
      feedback: Every response has a status, whether or not you choose one.
  hint: Which line, if any, sets the status?
  explanation: Nothing calls `http_response_code()`, so PHP sends 200. A search engine could take this for a real page.

- slug: read-the-method
  format: blank
  title: Read the method
  prompt: |
    Print the method of the request.

    The request is `POST /orders`.
  code: |
    <?php
    header('Content-Type: text/plain');
    $method = ___[___];
    echo "You sent a $method";
  request: { method: POST, path: /orders }
  blanks: [[$_SERVER], ["'REQUEST_METHOD'"]]
  wrongChips: [$SERVER, "'REQUEST_URI'", "'METHOD'"]
  output: You sent a POST
  hint: Look closely at how a superglobal's name begins. One of the keys would give you `/orders`.
  explanation: '`$_SERVER[''REQUEST_METHOD'']` holds the method, and `REQUEST_URI` holds the address that was asked for.'

- slug: headers-first
  format: fix
  title: Headers already sent
  prompt: |
    Get the status and header out in time.

    Every response from this ferry page should have the type `text/plain`. The status should be 200 for `/times` and 404 for any other path. The printed text is already right. PHP must give no warnings.
  noWarnings: true
  cases:
    - name: The timetable
      requests:
        - path: /times
          expect: { status: 200, headers: { content-type: text/plain }, body: "ISLAND FERRY\nEvery hour" }
    - name: An unknown page
      requests:
        - path: /cafe
          expect: { status: 404, headers: { content-type: text/plain }, body: "ISLAND FERRY\nNot found" }
    - name: Nearly the right path
      requests:
        - path: /time
          expect: { status: 404, body: "ISLAND FERRY\nNot found" }
  hint: Run it and find "output started at" in the warning. What has to happen before that line?
  explanation: The first `echo` sends the status and headers on their way. Once all the printing is at the end, both can still be changed.

- slug: health-check
  format: write
  title: Are you there?
  prompt: |
    Answer a service that checks your site.

    Send one of three responses:

    - Any path but `/ping`, whatever the method: status 404 and `Not found`.
    - `/ping` with `GET`: status 200 and `pong`.
    - `/ping` with any other method: status 405 and `GET only`.
  cases:
    - name: A ping
      requests:
        - { path: /ping, expect: { status: 200, body: pong } }
    - name: Another path
      requests:
        - { path: /status, expect: { status: 404, body: Not found } }
    - name: Other methods
      requests:
        - { method: POST, path: /ping, expect: { status: 405, body: GET only } }
        - { method: DELETE, path: /ping, expect: { status: 405, body: GET only } }
    - name: Wrong path and method
      requests:
        - { method: POST, path: /, expect: { status: 404, body: Not found } }
  hint: Rule out the wrong path first, then the wrong method. In each branch the status comes before the text.
  explanation: An `if`, an `elseif` and an `else` cover the three responses. The last needs no `http_response_code()`, because 200 is the default.
