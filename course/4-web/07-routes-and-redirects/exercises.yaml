- slug: after-the-redirect
  format: choice
  title: What does reload send?
  prompt: |
    Which request does a reload repeat?

    A visitor sends `POST /pay`. The script answers with 303 and `Location: /receipt`. The receipt appears, and the visitor reloads.
  options:
    - text: '`GET /receipt`'
      correct: true
    - text: '`POST /pay`'
      feedback: That would happen without the redirect. The browser has made another request since.
    - text: '`POST /receipt`'
      feedback: A 303 tells the browser to fetch the new address with GET, leaving the fields behind.
    - text: '`GET /pay`'
      feedback: The address bar has moved on to the address in `Location`.
  hint: Count the requests that were made before the receipt appeared. Which came last?
  explanation: The 303 led to `GET /receipt`, and a reload repeats only that. The payment isn't sent twice.

- slug: only-the-path
  format: blank
  title: Only the path
  prompt: |
    Separate the path from the query string.

    The request is `GET /trains?to=York`.
  code: |
    <?php
    header('Content-Type: text/plain');
    $uri = $_SERVER['REQUEST_URI'];
    echo ___($uri, ___);
  request: { path: '/trains?to=York' }
  blanks: [[parse_url], [PHP_URL_PATH]]
  wrongChips: [parse_str, PHP_URL_QUERY, "'path'"]
  output: /trains
  hint: One function takes apart a whole address. It is told which part you want with a constant.
  explanation: '`parse_url()` with `PHP_URL_PATH` returns the part before the question mark. `PHP_URL_QUERY` would return `to=York`.'

- slug: double-vote
  format: fix
  title: After the vote
  prompt: |
    Finish the redirect after a vote.

    A POST should get status 303, `Location: /results?voted=1` and an empty body. The path `/results` should show `Results so far`, with or without a query string. Any other GET shows the form.
  cases:
    - name: The form
      requests:
        - { path: /, expect: { status: 200, bodyContains: ['<form'] } }
    - name: A vote and its result
      requests:
        - { method: POST, path: /, expect: { status: 303, headers: { location: '/results?voted=1' }, bodyOmits: ['<form'] } }
        - { path: '/results?voted=1', expect: { status: 200, bodyContains: [Results so far] } }
    - name: Only looking
      requests:
        - { path: /results, expect: { bodyContains: [Results so far] } }
        - { path: '/results?from=email', expect: { bodyContains: [Results so far] } }
  hint: A redirect has three parts, and the script has one of them. Then check what `$path` really holds after the redirect.
  explanation: Without a status PHP sends 302, and without `exit` the form is printed as well. `parse_url()` keeps the query string out of the comparison.

- slug: museum-router
  format: write
  title: Route the museum
  prompt: |
    Route requests for a museum's site.

    Ignore any query string, and apply the first rule that fits:

    1. A path in `MOVED`: status 301, with its new path as `Location`.
    2. A path that isn't in `PAGES`: status 404.
    3. A method other than GET: status 405 and the header `Allow: GET`.
    4. Otherwise, print the page's text. No other response includes it.
  cases:
    - name: Two pages
      requests:
        - { path: /, expect: { status: 200, bodyContains: [Museum of Maps] } }
        - { path: '/visit?lang=en', expect: { status: 200, bodyContains: [Entry is free] } }
    - name: Pages that moved
      requests:
        - { path: /tickets, expect: { status: 301, headers: { location: /visit } } }
        - { path: /home, expect: { status: 301, headers: { location: / } } }
    - name: No such page
      requests:
        - { path: /shop, expect: { status: 404 } }
        - { method: POST, path: /shop, expect: { status: 404 } }
    - name: The wrong method
      requests:
        - { method: POST, path: /visit, expect: { status: 405, headers: { allow: GET }, bodyOmits: [Entry is free] } }
  hint: Get the path first. The four rules can then be four branches, with `isset()` to look in each array.
  explanation: The order matters. An old address isn't in `PAGES`, so it must be tried before the 404, and a 405 makes sense only for a page that exists.
