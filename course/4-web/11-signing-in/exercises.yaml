- slug: verify-the-hash
  format: choice
  title: A stolen hash
  prompt: |
    What does this script print?

    A thief has stolen a hash, and types it in as the password.
  code: |
    <?php
    $hash = password_hash(
        'otter',
        PASSWORD_DEFAULT,
        ['cost' => 4]
    );
    foreach (['otter', $hash] as $typed) {
        echo password_verify($typed, $hash)
            ? "in\n" : "out\n";
    }
  options:
    - output: "in\nout"
      correct: true
    - output: "in\nin"
      feedback: Whatever is typed gets hashed in its turn, and a hash of the hash is something else.
    - output: "out\nin"
      feedback: '`password_verify()` doesn''t compare its two arguments as text. It hashes the first.'
    - output: "out\nout"
      feedback: The salt is stored inside the hash, so the real password can always be checked.
  hint: What does `password_verify()` do to its first argument before comparing?
  explanation: Only the original password produces the stored result. The hash is no use as a password. A thief can still test guesses against it, so keep hashes private.

- slug: check-a-password
  format: blank
  title: Check a password
  prompt: Type the function that checks a password against a hash.
  code: |
    <?php
    $hash = '$2y$04$n.isxblL4VL7C1KXoXFYdu9'
        . 'cWMXf6k/xbrw6H8KMsIMQsZr3FOd7K';
    $typed = 'night train';

    if (___($typed, $hash)) {
        echo 'Welcome aboard';
    }
  blanks: [[password_verify]]
  output: Welcome aboard
  hint: Its name starts like that of the function that made the hash.
  explanation: '`password_verify()` reads the salt and cost from the hash, and tests the typed password with them.'

- slug: staff-only
  format: fix
  title: Staff only
  prompt: |
    Guard the wages page.

    `sign-in.php` stores `user` and `role` in the session. At the moment, anyone can read the wages.

    - Redirect a visitor who isn't signed in to `/sign-in.php` with 303.
    - Send 403 to a signed-in user whose role isn't `staff`.

    Neither may be sent the wages. To try it, sign in as `ines` (staff) or `tom`, with the password `blue kettle`.
  files:
    sign-in.php: |
      <?php
      require __DIR__ . '/helpers.php';
      require __DIR__ . '/session.php';
      require __DIR__ . '/csrf.php';
      const ROLES = [
          'ines' => 'staff',
          'tom' => 'customer',
      ];
      const HASH = '$2y$04$drbRi8Oqpx6tm'
          . 'pXSeqo6auF5JO6LKWCi/'
          . 'Llk/LaryT6.2x.SLHqQq';
      startSession();

      if (isPost()) {
          requireToken();
          $name = readText($_POST, 'name');
          $typed = $_POST['password'] ?? '';
          if (is_string($typed)
              && password_verify($typed, HASH)
              && isset(ROLES[$name])) {
              session_regenerate_id(true);
              unset($_SESSION['token']);
              $_SESSION['user'] = $name;
              $_SESSION['role'] = ROLES[$name];
              redirectTo('/');
          }
          echo 'Wrong name or password.';
      }
      require __DIR__ . '/form.php';
    form.php: { from: form.php }
    csrf.php: { from: ../site/csrf.php }
    session.php: { from: ../site/session.php }
    helpers.php: { from: ../site/helpers-07.php }
  cases:
    - name: A stranger
      requests:
        - { path: /, expect: { status: 303, headers: { location: /sign-in.php }, bodyOmits: [£8400] } }
    - name: A member of staff
      requests:
        - { path: /sign-in.php, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /sign-in.php, form: { token: '{{token}}', name: ines, password: blue kettle }, expect: { status: 303 } }
        - { path: /, expect: { status: 200, bodyContains: [£8400] } }
    - name: A customer
      requests:
        - { path: /sign-in.php, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /sign-in.php, form: { token: '{{token}}', name: tom, password: blue kettle }, expect: { status: 303 } }
        - { path: /, expect: { status: 403, bodyOmits: [£8400] } }
  hint: Ask two questions in turn, who this is and whether they are allowed. Setting a status doesn't stop a script.
  explanation: Being signed in and being allowed are separate checks. Each must end the script, or the wages would be sent along with the refusal.

- slug: write-a-sign-in
  format: write
  title: Write the sign-in
  prompt: |
    Sign in a user whose password is right.

    `$hashes` has names as keys and password hashes as values. If `$password` is right for `$name`, give the session a new ID, store the name in `$_SESSION['user']` and redirect to `/` with 303. The old ID must not be signed in.

    For a wrong password or an unknown name, send status 422 and print the constant `ERROR`. To try it, use `kenji` and `night train`.
  files:
    users.php: |
      <?php
      return [
          'kenji' => '$2y$04$n.isxblL4VL7C'
              . '1KXoXFYdu9cWMXf6k/xb'
              . 'rw6H8KMsIMQsZr3FOd7K',
          'rosa' => '$2y$04$drbRi8Oqpx6tm'
              . 'pXSeqo6auF5JO6LKWCi/'
              . 'Llk/LaryT6.2x.SLHqQq',
      ];
    form.php: { from: form.php }
    csrf.php: { from: ../site/csrf.php }
    session.php: { from: ../site/session.php }
    helpers.php: { from: ../site/helpers-07.php }
  cases:
    - name: The right password
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}', name: kenji, password: night train }, expect: { status: 303, headers: { location: / } } }
        - { path: /, expect: { bodyContains: ['Hello, kenji'] } }
    - name: A new session ID
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}', name: rosa, password: blue kettle }, expect: { status: 303, headersContain: { set-cookie: [PHPSESSID] } } }
    - name: The old ID isn't signed in
      requests:
        - { path: /, capture: { token: { field: token }, id: { cookie: PHPSESSID } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}', name: rosa, password: blue kettle }, expect: { status: 303 } }
        - { path: /, newVisitor: true, headers: { Cookie: 'PHPSESSID={{id}}' }, expect: { bodyOmits: ['Hello, rosa'] } }
    - name: Someone else's password
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}', name: rosa, password: night train }, expect: { status: 422, bodyContains: [Wrong name or password.] } }
        - { path: /, expect: { bodyOmits: [Hello] } }
    - name: An unknown name
      requests:
        - { path: /, capture: { token: { field: token } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}', name: zed, password: '' }, expect: { status: 422, bodyContains: [Wrong name or password.] } }
  hint: Look up the hash, with a fallback for a name that isn't there. Touch the session only after the password has passed.
  explanation: No password verifies against an empty hash, so an unknown name gets the same message as a wrong password. It gets it sooner, though, which is why the lesson's `signIn()` checks a dummy hash. `session_regenerate_id(true)` makes the ID from before the sign-in worthless.

- slug: really-sign-out
  format: fix
  title: Really sign out
  prompt: |
    End the session on the server too.

    On this library computer, opening the page starts a guest session, and the button should end it. It expires the cookie, but anyone who copied the ID can still carry on.

    Remove the session's data as well, using `session_destroy()`. Keep the cookie's removal and the redirect.
  files:
    csrf.php: { from: ../site/csrf.php }
    session.php: { from: ../site/session.php }
    helpers.php: { from: ../site/helpers-07.php }
  require: [{ any: [session_destroy], message: 'End the session with `session_destroy()`.' }]
  cases:
    - name: Browsing
      requests:
        - { path: /, expect: { bodyContains: ['Pages seen: 1'] } }
        - { path: /, expect: { bodyContains: ['Pages seen: 2'] } }
    - name: The old ID is useless
      requests:
        - { path: /, capture: { token: { field: token }, id: { cookie: PHPSESSID } }, expect: { status: 200 } }
        - { path: /, form: { token: '{{token}}' }, expect: { status: 303, headersContain: { set-cookie: [Max-Age=0] } } }
        - { path: /, newVisitor: true, headers: { Cookie: 'PHPSESSID={{id}}' }, expect: { bodyContains: ['Pages seen: 1'] } }
    - name: A forged sign-out
      requests:
        - { path: /, expect: { status: 200 } }
        - { method: POST, path: /, expect: { status: 403 } }
        - { path: /, expect: { bodyContains: ['Pages seen: 2'] } }
  hint: The script does one of the three steps of signing out. The others belong after the token has been checked.
  explanation: Expiring the cookie only asks this browser to forget the ID. `session_destroy()` deletes the data, so a copied ID leads nowhere.
