- slug: why-it-works
  format: choice
  title: Why a token works
  prompt: Why can't a forged form include the right token?
  options:
    - text: The other site can't read your pages
      correct: true
    - text: Hidden fields are encrypted by the browser
      feedback: A hidden field is plain text. It is only left undisplayed.
    - text: Browsers refuse to send forms to other sites
      feedback: A form's `action` can be any address. That is how the forgery begins.
    - text: The token never leaves the server
      feedback: It is printed into your form, so the visitor's browser does have it.
  hint: Where would the forger have to look to find the token?
  explanation: Browsers let one site send a request to another, but not read the response. The token in your form stays out of the forger's reach.

- slug: make-a-token
  format: blank
  title: Make a token
  prompt: Make a printable token from 16 secure random bytes.
  code: |
    <?php
    $token = ___(___(16));
    echo strlen($token), ' characters';
  blanks: [[bin2hex], [random_bytes]]
  wrongChips: [hash_equals, time, trim]
  output: 32 characters
  hint: The inner call makes the bytes. The outer one writes each as two characters.
  explanation: '`random_bytes(16)` gives 16 bytes that nobody can predict, and `bin2hex()` turns them into 32 digits and letters.'

- slug: optional-token
  format: fix
  title: A check with a gap
  prompt: |
    Close the gap in this token check.

    A wrong token is refused, but a forger has found another way in. Every POST without the session's token should get status 403, and must not print `Account closed`. Compare with `hash_equals()`.
  files:
    helpers.php: { from: ../site/helpers-07.php }
    session.php: { from: ../site/session.php }
  require: [{ any: [hash_equals], message: 'Compare the tokens with `hash_equals()`.' }]
  cases:
    - name: The real form
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}' }, expect: { status: 200, bodyContains: [Account closed] } }
    - name: A guessed token
      requests:
        - { path: /, form: { token: abc123 }, expect: { status: 403, bodyOmits: [Account closed] } }
    - name: No token at all
      requests:
        - { path: /, expect: { status: 200 } }
        - { method: POST, path: /, expect: { status: 403, bodyOmits: [Account closed] } }
    - name: An array for a token
      requests:
        - { path: /, form: { 'token[]': [x] }, expect: { status: 403, bodyOmits: [Account closed] } }
  hint: Follow the condition for a request that has no `token` field.
  explanation: The check ran only when a token was sent, so leaving it out was enough. An empty string must be compared, and fail, like any other wrong token.

- slug: protect-the-door
  format: write
  title: Protect the door
  prompt: |
    Add CSRF protection to a smart lock.

    Set `$token` to a printable token made with `random_bytes()` and kept for the whole session. The form already prints it.

    On a POST, compare the `token` field with it, using `hash_equals()`. If they match, print `Door unlocked`. If not, send status 403 without that text.
  files:
    helpers.php: { from: ../site/helpers-07.php }
    session.php: { from: ../site/session.php }
  require:
    - { any: [random_bytes], message: 'Make the token with `random_bytes()`.' }
    - { any: [hash_equals], message: 'Compare the tokens with `hash_equals()`.' }
  cases:
    - name: The real form
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { bodyOmits: [Door unlocked] } }
        - { path: /, form: { token: '{{token}}' }, expect: { status: 200, bodyContains: [Door unlocked] } }
    - name: A second tab
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}' }, expect: { status: 200, bodyContains: [Door unlocked] } }
    - name: No token and no session
      requests:
        - { method: POST, path: /, expect: { status: 403, bodyOmits: [Door unlocked] } }
    - name: Someone else's token
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, newVisitor: true, form: { token: '{{token}}' }, expect: { status: 403, bodyOmits: [Door unlocked] } }
  hint: Make the token only if the session doesn't have one yet, and do that before any comparison.
  explanation: '`??=` gives each session one token, so a form in an older tab still works. A token from another session doesn''t match, which is why forgers can''t use their own.'
