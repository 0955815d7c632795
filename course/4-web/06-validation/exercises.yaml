- slug: almost-a-number
  format: choice
  title: Almost a number
  prompt: What does this script print?
  code: |
    <?php
    var_dump(filter_var(
        '12 boxes',
        FILTER_VALIDATE_INT
    ));
  options:
    - output: bool(false)
      correct: true
    - output: int(12)
      feedback: A cast would give 12. Validation needs the whole text to be a number.
    - output: int(0)
      feedback: Zero is a valid result, so it can't also be the sign of failure.
    - output: string(2) "12"
      feedback: Removing the other characters would be sanitising. A validating rule only accepts or refuses.
  hint: Is all of the text a whole number?
  explanation: The text isn't an integer from end to end, so `filter_var()` returns `false`.

- slug: zero-is-fine
  format: blank
  title: Zero is an answer
  prompt: |
    Accept any whole number of pets.

    The form has posted `pets=0`.
  code: |
    <?php
    $pets = ___(
        $_POST['pets'] ?? '',
        ___
    );
    if ($pets ___ false) {
        exit('Enter a whole number.');
    }
    echo "Pets: $pets";
  request: { path: /, form: { pets: '0' } }
  blanks: [[filter_var], [FILTER_VALIDATE_INT], ['===']]
  wrongChips: [is_int, FILTER_VALIDATE_EMAIL, '==']
  output: 'Pets: 0'
  hint: The comparison has to tell `0` apart from `false`.
  explanation: '`filter_var()` returns the integer 0. With `==` that would equal `false`, and a true answer would be refused.'

- slug: keep-the-typing
  format: fix
  title: Keep what they typed
  prompt: |
    Stop the form from losing a mistyped address.

    When the email is invalid, the page already says `Check this address.` Make it also send status 422 and put the address back between the quotes of the field's `value`, escaped. On the first visit, the page should have status 200 and no error.
  files:
    helpers.php: { from: ../site/helpers-05.php }
  cases:
    - name: The first visit
      requests:
        - { path: /, expect: { status: 200, bodyContains: ['<form'], bodyOmits: [Check this address.] } }
    - name: A good address
      requests:
        - { path: /, form: { email: kofi@example.com }, expect: { status: 200, bodyContains: [Subscribed] } }
    - name: No @ sign
      requests:
        - path: /
          form: { email: kofi.example }
          expect: { status: 422, bodyContains: [Check this address., kofi.example] }
    - name: Spaces survive a second try
      requests:
        - { path: /, form: { email: kofi at home }, capture: { refilled: { field: email } }, expect: { status: 422 } }
        - { path: /, form: { email: '{{refilled}}' }, expect: { bodyContains: [kofi at home] } }
    - name: Quotes in the text
      requests:
        - { path: /, form: { email: '"kofi"' }, expect: { status: 422, bodyContains: ['&quot;kofi&quot;'] } }
  hint: Open the page before you type anything. Should the checks have run yet? Then look at the empty attribute.
  explanation: The checks belong inside `if (isPost())`. Printing `escapeHtml($email)` between the attribute's quotes refills the field, and stops a typed quote from ending it early.

- slug: shirt-order
  format: write
  title: Check a T-shirt order
  prompt: |
    Validate both fields of an order.

    - `size` must be exactly one of `SIZES`. If not, add `SIZE_ERROR` to `$errors`.
    - `count` must be a whole number from 1 to 10. If not, add `COUNT_ERROR`.

    Report both if both are wrong, with status 422 for any error. The starter prints the messages, or `Ordered` if there are none.
  files:
    helpers.php: { from: ../site/helpers-05.php }
  cases:
    - name: Good orders
      requests:
        - { path: /, form: { size: S, count: '1' }, expect: { status: 200, bodyContains: [Ordered] } }
        - { path: /, form: { size: L, count: '10' }, expect: { status: 200, bodyContains: [Ordered] } }
    - name: A size we don't sell
      requests:
        - { path: /, form: { size: XXL, count: '2' }, expect: { status: 422, bodyContains: [Choose a size.], bodyOmits: [Order 1 to 10., Ordered] } }
    - name: Bad counts
      requests:
        - { path: /, form: { size: M, count: '0' }, expect: { status: 422, bodyContains: [Order 1 to 10.], bodyOmits: [Choose a size.] } }
        - { path: /, form: { size: M, count: '11' }, expect: { status: 422 } }
        - { path: /, form: { size: M, count: '2.5' }, expect: { status: 422 } }
    - name: Nothing sent
      requests:
        - { method: POST, path: /, expect: { status: 422, bodyContains: [Choose a size., Order 1 to 10.] } }
  hint: Give each field an `if` of its own. A cast would let 2.5 through, so use something stricter.
  explanation: An allow-list settles the size. `filter_var()` rules out anything but a whole number before the range is tested, and the status depends on whether `$errors` is empty.

- slug: profile-rules
  format: write
  title: Rules for a profile
  prompt: |
    Write the rules for a profile form.

    Finish `findErrors()`, which gets trimmed text and returns a list of messages. Count characters, not bytes.

    - A `$nickname` of fewer than 2 or more than 8 characters adds `NICKNAME_ERROR`.
    - `$email` may be left empty. If it is filled in but isn't a valid address, add `EMAIL_ERROR`.
  files:
    helpers.php: { from: ../site/helpers-05.php }
    page.php: |
      <?php
      require __DIR__ . '/helpers.php';
      $name = readText($_POST, 'nickname');
      $email = readText($_POST, 'email');
      if (isPost()) {
          $errors = findErrors($name, $email);
          if ($errors === []) {
              exit('Saved');
          }
          http_response_code(422);
          $text = implode(' ', $errors);
          echo escapeHtml($text);
      }
      ?>
      <form method="post">
        <label>Nickname <input name="nickname"
          value="<?= escapeHtml($name) ?>">
        </label>
        <label>Email <input name="email"
          value="<?= escapeHtml($email) ?>">
        </label>
        <button>Save</button>
      </form>
  cases:
    - name: Both filled in
      requests:
        - { path: /, form: { nickname: Bo, email: bo@example.com }, expect: { status: 200, bodyContains: [Saved] } }
    - name: Accents and no email
      requests:
        - { path: /, form: { nickname: Éléonore, email: '' }, expect: { status: 200, bodyContains: [Saved] } }
    - name: Too long
      requests:
        - { path: /, form: { nickname: Alexandra, email: '' }, expect: { status: 422, bodyContains: [Use 2 to 8 characters.], bodyOmits: [Check the email.] } }
    - name: Both wrong
      requests:
        - { path: /, form: { nickname: É, email: 'e@' }, expect: { status: 422, bodyContains: [Use 2 to 8 characters., Check the email.] } }
  hint: An optional field is wrong only when two things are true at once. Which length function understands accents?
  explanation: '`mb_strlen()` counts Éléonore as eight characters. The email is checked only when it isn''t an empty string, which is what makes it optional.'
