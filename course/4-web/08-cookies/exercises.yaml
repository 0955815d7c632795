- slug: old-or-new
  format: choice
  title: Old value or new?
  prompt: |
    What does this page print?

    The request arrives with the cookie `units=miles`.
  code: |
    <?php
    header('Content-Type: text/plain');
    setcookie('units', 'kilometres');
    echo $_COOKIE['units'] ?? 'none';
  request: { path: /, headers: { Cookie: units=miles } }
  options:
    - output: miles
      correct: true
    - output: kilometres
      feedback: The new value goes out with the response. PHP sees it when the browser sends it back.
    - output: none
      feedback: Setting a cookie doesn't remove the one that came with the request.
  hint: Does `$_COOKIE` describe the request or the response?
  explanation: '`$_COOKIE` is filled before the script starts, and `setcookie()` doesn''t change it. The next request will bring `kilometres`.'

- slug: welcome-back
  format: blank
  title: Welcome back
  prompt: |
    Greet a returning visitor.

    The request has the cookie `seen=yes`. Type the array that holds it.
  code: |
    <?php
    if (isset(___['seen'])) {
        echo 'Welcome back';
    } else {
        setcookie('seen', 'yes');
        echo 'Hello, stranger';
    }
  request: { path: /, headers: { Cookie: seen=yes } }
  blanks: [[$_COOKIE]]
  output: Welcome back
  hint: It is a superglobal, named in the same style as the ones for forms. The name is singular.
  explanation: '`$_COOKIE` has a key for each cookie that the browser sent.'

- slug: vanishing-cookie
  format: fix
  title: The vanishing cookie
  prompt: |
    Make the cookie last, and protect it.

    Tapping the button should hide the tour for a week, but the browser throws the `tour` cookie away at once. Fix its expiry. Also make it Secure and HttpOnly, with SameSite set to `Lax`.
  files:
    helpers.php: { from: ../site/helpers-07.php }
  cases:
    - name: A new visitor
      requests:
        - { path: /, expect: { bodyContains: [Skip the tour], bodyOmits: [Tour hidden] } }
    - name: It is remembered
      requests:
        - { method: POST, path: /, expect: { status: 303, headersContain: { set-cookie: [tour=done, 'expires='] } } }
        - { path: /, expect: { bodyContains: [Tour hidden] } }
    - name: It lasts about 604800 seconds
      # Max-Age is 604799 if the clock ticks between time() and setcookie().
      requests:
        - { method: POST, path: /, expect: { headersContain: { set-cookie: [Max-Age=604] } } }
    - name: It is protected
      requests:
        - { method: POST, path: /, expect: { headersContain: { set-cookie: [Secure, HttpOnly, SameSite=Lax] } } }
  hint: The expiry is a moment in time, not a length of time. A week after when?
  explanation: On its own, `WEEK` means a week after the start of 1970, which deletes the cookie. `time() + WEEK` is a week from now.

- slug: remember-language
  format: write
  title: Remember a language
  prompt: |
    Greet visitors in the language that they chose.

    On a POST, store the `lang` field in a cookie named `lang`, but only if it is a key of `GREETINGS`. Either way, redirect to `/` with 303.

    On a GET, print the greeting for the cookie's language. If the cookie is missing or unknown, use `en`.
  files:
    helpers.php: { from: ../site/helpers-07.php }
  cases:
    - name: No choice yet
      requests:
        - { path: /, expect: { bodyContains: [Welcome], bodyOmits: [Karibu] } }
    - name: Swahili
      requests:
        - { path: /, form: { lang: sw }, expect: { status: 303, headers: { location: / }, headersContain: { set-cookie: [lang=sw] } } }
        - { path: /, expect: { bodyContains: [Karibu], bodyOmits: [Welcome] } }
    - name: An unknown choice
      requests:
        - { path: /, form: { lang: cy }, expect: { status: 303 } }
        - { path: /, form: { lang: xx }, expect: { status: 303 } }
        - { path: /, expect: { bodyContains: [Croeso] } }
    - name: An edited cookie
      requests:
        - { path: /, headers: { Cookie: lang=pirate }, expect: { status: 200, bodyContains: [Welcome] } }
  hint: '`readText()` can read `$_COOKIE` as well as `$_POST`. The same array is your allow-list in both directions.'
  explanation: The cookie is set only for a known key. It is checked again on the way back in, where `??` falls back to English for anything that the visitor made up.
