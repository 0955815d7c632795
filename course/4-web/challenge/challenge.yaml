title: Guestbook
files:
  helpers.php: { from: ../site/helpers-07.php }
  session.php: { from: ../site/session.php }
require:
  - { any: [$_SESSION], message: 'Keep the token and the messages in `$_SESSION`.' }
  - { any: [random_bytes], message: 'Make the token with `random_bytes()`.' }
  - { any: [hash_equals], message: 'Compare the tokens with `hash_equals()`.' }
hints:
  - Get an honest visitor's message on to the page first, and add the two refusals afterwards. Open the page and sign the book after each step.
  - Start the session at the top. A POST appends to a list in `$_SESSION` and redirects. `$messages` is that list, or an empty one, and the `<li>` prints each message escaped.
  - Use `??=` to put `bin2hex(random_bytes(32))` in the session only once. Do it before the POST is handled, so that the token is never empty.
  - '`readText()` trims a field, and gives an empty string for a missing one or an array. Use it for both fields. After a 403, `exit`.'
  - Measure the message with `mb_strlen()`, and test that number. A truthiness test on the text would wrongly refuse the message `0`.
explanation: |
  The order is the one that almost every form handler follows: prove where the request came from, validate it, make the change, redirect. Nothing is stored until both checks have passed.

  The session holds each message as it was written, and escaping waits until it is printed. Swap the session for a database and everyone could share one book, with the rest of the page unchanged.
cases:
  - name: Two visitors sign
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200, bodyContains: ['<form', msg] } }
      - { path: /, form: { token: '{{token}}', msg: Hi all }, expect: { status: 303, headers: { location: / } } }
      - { path: /, form: { token: '{{token}}', msg: Such bright glazes }, expect: { status: 303 } }
      - { path: /, expect: { status: 200, bodyContains: ['>Hi all<', '>Such bright glazes<'] } }
  - name: Tags stay as text
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
      - { path: /, form: { token: '{{token}}', msg: '<b>Mo & Jo</b>' }, expect: { status: 303 } }
      - { path: /, expect: { bodyContains: ['&lt;b&gt;Mo &amp; Jo&lt;/b&gt;'], bodyOmits: ['<b>Mo'] } }
  - name: Forged requests
    requests:
      - { path: /, form: { msg: Buy now }, expect: { status: 403 } }
      - { path: /, form: { token: guess, msg: '' }, expect: { status: 403 } }
      - { path: /, expect: { status: 200, bodyOmits: [Buy now] } }
  - name: Arrays in place of text
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
      - { path: /, form: { 'token[]': ['{{token}}'], msg: Hello }, expect: { status: 403 } }
      - { path: /, form: { token: '{{token}}', 'msg[]': [Hello] }, expect: { status: 422 } }
  - name: Spaces are blank, zero is not
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
      - { path: /, form: { token: '{{token}}', msg: '  ' }, expect: { status: 422 } }
      - { path: /, form: { token: '{{token}}', msg: '0' }, expect: { status: 303 } }
      - { path: /, expect: { bodyContains: ['>0<'] } }
  - name: Exactly 20, with accents
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
      - { path: /, form: { token: '{{token}}', msg: ' Très belle céramique ' }, expect: { status: 303 } }
      - { path: /, expect: { bodyContains: ['>Très belle céramique<'] } }
  - name: One character too many
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
      - { path: /, form: { token: '{{token}}', msg: What a wonderful show }, expect: { status: 422 } }
      - { path: /, expect: { status: 200, bodyOmits: [What a wonderful] } }
  - name: Another browser
    requests:
      - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
      - { path: /, form: { token: '{{token}}', msg: Sunita was here }, expect: { status: 303 } }
      - { path: /, newVisitor: true, expect: { status: 200, bodyOmits: [Sunita was here] } }
      - { path: /, form: { token: '{{token}}', msg: Me too }, expect: { status: 403 } }
