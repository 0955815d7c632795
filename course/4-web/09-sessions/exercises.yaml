- slug: what-the-browser-holds
  format: choice
  title: What the browser holds
  prompt: What does the browser store after this runs?
  code: |
    <?php
    session_start();
    $_SESSION['credit'] = 50;
  request: { path: / }
  options:
    - text: A cookie with a random ID
      correct: true
    - text: A cookie named `credit` that holds 50
      feedback: That would take `setcookie()`. Session values never leave the server.
    - text: An encrypted copy of `$_SESSION`
      feedback: PHP doesn't send the array in any form. It saves it on the server.
    - text: Nothing at all
      feedback: Then the server couldn't tell whose session to load next time.
  hint: Think of what you are handed at a cloakroom.
  explanation: The browser gets only the `PHPSESSID` cookie. The credit stays on the server, where the visitor can't edit it.

- slug: open-the-session
  format: blank
  title: Open the session
  prompt: |
    Open a session and store a seat in it.

    `session_id()` returns an empty string when no session is open.
  code: |
    <?php
    ___();
    ___['seat'] = '14C';

    if (session_id() !== '') {
        echo 'Holding ', $_SESSION['seat'];
    }
  request: { path: / }
  blanks: [[session_start], [$_SESSION]]
  wrongChips: [ob_start, session_id, $_COOKIE, $session]
  output: Holding 14C
  hint: The session has to be opened before its superglobal means anything.
  explanation: '`session_start()` opens the session, and whatever is in `$_SESSION` at the end of the script is saved for the next request.'

- slug: sticky-flash
  format: fix
  title: The message that stays
  prompt: |
    Show the message exactly once.

    After a POST and its redirect, the next GET should show `Alarm set.` Later ones should not. There are two lines missing.
  files:
    helpers.php: { from: ../site/helpers-07.php }
  cases:
    - name: Nothing has happened
      requests:
        - { path: /, expect: { bodyContains: ['<form'], bodyOmits: [Alarm set.] } }
    - name: Shown once
      requests:
        - { method: POST, path: /, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: [Alarm set.] } }
        - { path: /, expect: { bodyOmits: [Alarm set.] } }
    - name: Not shown to others
      requests:
        - { method: POST, path: /, expect: { status: 303 } }
        - { path: /, newVisitor: true, expect: { bodyOmits: [Alarm set.] } }
  hint: First find out why the message never appears. Once it does, reload the page and see what is still wrong.
  explanation: Without `session_start()` nothing is saved. With it, the message would stay for the whole session, so `unset()` removes it as soon as it has been read.

- slug: packing-list
  format: write
  title: A packing list
  prompt: |
    Keep a packing list in the session.

    On a POST, add the `item` field to the visitor's list, unless it is blank or already there. Then redirect to `/` with 303.

    On a GET, print the items in the order they were added, escaped, as in `Packed (2): tent, map`. An empty list prints `Packed (0):`.
  files:
    helpers.php: { from: ../site/helpers-07.php }
  require: [{ any: [$_SESSION], message: 'Keep the list in `$_SESSION`.' }]
  cases:
    - name: Two items
      requests:
        - { path: /, form: { item: tent }, expect: { status: 303, headers: { location: / } } }
        - { path: /, form: { item: map }, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: ['Packed (2): tent, map'] } }
    - name: Blank and repeated
      requests:
        - { path: /, form: { item: torch }, expect: { status: 303 } }
        - { path: /, form: { item: ' ' }, expect: { status: 303 } }
        - { path: /, form: { item: torch }, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: ['Packed (1): torch'] } }
    - name: Escaped, and private
      requests:
        - { path: /, form: { item: 'pen & ink' }, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: ['Packed (1): pen &amp; ink'] } }
        - { path: /, newVisitor: true, expect: { bodyContains: ['Packed (0):'] } }
  hint: Open the session and read the list, with an empty one as the default. Make sure that a new item ends up in the session, and not only in a copy.
  explanation: Appending to an array inside `$_SESSION` keeps it for the next request. A new visitor has no ID yet, so their list starts empty.

- slug: two-step-form
  format: fix
  title: A form in two steps
  prompt: |
    Carry an answer from one step to the next.

    Step one posts `town` to `/`, which redirects to `/confirm`. That page should say `Deliver to Cork?`, but the town gets lost on the way. Keep it in the session.

    A visitor who opens `/confirm` with no town stored should be redirected to `/` with 303.
  files:
    helpers.php: { from: ../site/helpers-07.php }
    session.php: { from: ../site/session.php }
  require: [{ any: [$_SESSION], message: 'Keep the town in `$_SESSION`.' }]
  cases:
    - name: Both steps
      requests:
        - { path: /, form: { town: Cork }, expect: { status: 303, headers: { location: /confirm } } }
        - { path: /confirm, expect: { bodyContains: ['Deliver to Cork?'] } }
    - name: A change of mind
      requests:
        - { path: /, form: { town: Cork }, expect: { status: 303 } }
        - { path: /, form: { town: Łódź }, expect: { status: 303 } }
        - { path: /confirm, expect: { bodyContains: ['Deliver to Łódź?'] } }
    - name: Skipping step one
      requests:
        - { path: /confirm, expect: { status: 303, headers: { location: / } } }
  hint: The redirect starts a new request, whose `$_POST` is empty. Where can the first request leave something for the second?
  explanation: The POST stores the town in `$_SESSION`, and `/confirm` reads it from there. Anyone can type a later step's address, so each step checks that the earlier ones were done.

- slug: coffee-stamps
  format: write
  title: A loyalty card
  prompt: |
    Run a café's loyalty card in the session.

    Each POST adds one stamp and redirects to `/` with 303. The third stamp empties the card and sets the flash message `Free coffee!`

    A GET prints the count, as in `Stamps: 2`, and any flash message, once. `session.php` has functions that you can use.
  files:
    helpers.php: { from: ../site/helpers-07.php }
    session.php: { from: ../site/session.php }
  require: [{ any: [$_SESSION], message: 'Keep the stamps in `$_SESSION`.' }]
  cases:
    - name: Looking earns nothing
      requests:
        - { path: /, expect: { bodyContains: ['Stamps: 0'] } }
        - { path: /, expect: { bodyContains: ['Stamps: 0'], bodyOmits: [Free coffee!] } }
    - name: Two coffees
      requests:
        - { method: POST, path: /, expect: { status: 303, headers: { location: / } } }
        - { method: POST, path: /, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: ['Stamps: 2'], bodyOmits: [Free coffee!] } }
    - name: A full card
      requests:
        - { method: POST, path: /, expect: { status: 303 } }
        - { method: POST, path: /, expect: { status: 303 } }
        - { method: POST, path: /, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: ['Stamps: 0', Free coffee!] } }
        - { path: /, expect: { bodyOmits: [Free coffee!] } }
  hint: Give the count a starting value. Make every change in the POST branch, and leave the GET to print.
  explanation: The count and the message both live in the session, but for different lengths of time. The count stays until you reset it, while `takeFlash()` removes the message as it reads it.
