- slug: unticked-box
  format: choice
  title: The unticked box
  prompt: |
    What does this print?

    A form has a text field, `name`, and a checkbox, `gift`. The visitor types Ola, leaves the box unticked and sends it by POST.
  code: |
    <?php
    var_dump($_POST['gift'] ?? 'none');
  request: { path: /, form: { name: Ola } }
  options:
    - output: string(4) "none"
      correct: true
    - output: string(3) "off"
      feedback: A ticked box with no `value` sends "on", but there is no "off".
    - output: bool(false)
      feedback: Form values are strings or arrays, never booleans.
    - output: string(0) ""
      feedback: An empty text field sends an empty string. A checkbox behaves differently.
  hint: How many pairs does the browser put in this request?
  explanation: An unticked checkbox is left out of the request. The key is missing, so `??` supplies the default.

- slug: read-the-field
  format: blank
  title: Read the field
  prompt: |
    Read what this form sends.

    ```html
    <form method="post">
      <label>Table
        <input id="spot" name="number">
      </label>
      <button>Call a waiter</button>
    </form>
    ```

    The guest types 12 and taps the button.
  code: |
    <?php
    $method = $_SERVER['REQUEST_METHOD'];
    if ($method === ___) {
        $table = ___[___] ?? 0;
        echo 'To table ', (int) $table;
    }
  request: { path: /, form: { number: '12' } }
  blanks: [["'POST'"], [$_POST], ["'number'"]]
  wrongChips: ["'post'", $_GET, "'spot'", "'Table'"]
  output: To table 12
  hint: Methods are always sent in capitals. Only one of a field's attributes reaches PHP as its key.
  explanation: A POST form fills `$_POST`, and the keys come from `name` attributes. A field's `id` and label stay in the browser.

- slug: gift-wrap
  format: fix
  title: Gift wrapping
  prompt: |
    Repair the gift order.

    After a POST, the page should say `For Ola: £20`, using the `recipient` field, escaped. If `wrap` is ticked, the price is £23. A GET shows only the form. There are three mistakes in the PHP, and it must give no warnings.
  noWarnings: true
  files:
    helpers.php: { from: ../site/helpers-05.php }
  cases:
    - name: The first visit
      requests:
        - { path: /, expect: { bodyContains: ['<form'], bodyOmits: [£20] } }
    - name: Wrapped
      requests:
        - { path: /, form: { recipient: Ola, wrap: 'on' }, expect: { bodyContains: ['For Ola: £23'] } }
    - name: Not wrapped
      requests:
        - { path: /, form: { recipient: Dmitri }, expect: { bodyContains: ['For Dmitri: £20'] } }
    - name: Two people
      requests:
        - { path: /, form: { recipient: 'Mum & Dad' }, expect: { bodyContains: ['For Mum &amp; Dad: £20'] } }
  hint: Which array does this form fill? What does it hold when the box is left unticked? And whose text is being printed?
  explanation: A POST form's fields are in `$_POST`. An unticked box has no key, so it needs `isset()`, and the recipient's name must be escaped.

- slug: cinema-tickets
  format: write
  title: Cinema tickets
  prompt: |
    Price a cinema booking.

    The form posts `adults` at £9 each and `children` at £5 each. A blank or missing number counts as 0, and so does a negative one. If the `member` box is ticked, adults cost £7.

    After a POST, print the total, as in `Total: £23`. On a GET, print no total.
  files:
    helpers.php: { from: ../site/helpers-05.php }
  cases:
    - name: The first visit
      requests:
        - { path: /, expect: { bodyContains: ['<form'], bodyOmits: ['Total:'] } }
    - name: A family
      requests:
        - { path: /, form: { adults: '2', children: '1' }, expect: { bodyContains: ['Total: £23'] } }
    - name: A member
      requests:
        - { path: /, form: { adults: '3', children: '2', member: 'on' }, expect: { bodyContains: ['Total: £31'] } }
    - name: A blank field
      requests:
        - { path: /, form: { adults: '2', children: '' }, expect: { bodyContains: ['Total: £18'] } }
    - name: A negative number
      requests:
        - { path: /, form: { adults: '-1', children: '3' }, expect: { bodyContains: ['Total: £15'] } }
  hint: Do the work only for a POST. A cast copes with a blank field, and one more function stops a number going below zero.
  explanation: '`max(0, (int) ...)` gives a usable count from any text. `isset()` tells you whether the box was ticked, and the prices stay in your script.'

- slug: volunteer-days
  format: write
  title: Volunteer days
  prompt: |
    Confirm the days that a volunteer ticked.

    The checkboxes are named `days[]`. After a POST, print them in the order of `DAYS`, as in `See you on Fri, Sun.` with its full stop. Ignore any value that isn't in `DAYS`.

    If that leaves none, or `days` isn't a list, print `No days chosen.` On a GET, print neither message.
  files:
    helpers.php: { from: ../site/helpers-05.php }
  cases:
    - name: The first visit
      requests:
        - { path: /, expect: { bodyContains: ['<form'], bodyOmits: [See you, No days] } }
    - name: Two days
      requests:
        - { path: /, form: { 'days[]': [Fri, Sun] }, expect: { bodyContains: ['See you on Fri, Sun.'] } }
    - name: Nothing ticked
      requests:
        - { method: POST, path: /, expect: { bodyContains: [No days chosen.], bodyOmits: [See you] } }
    - name: An edited form
      requests:
        - { path: /, form: { 'days[]': [Sun, Mon, Sat] }, expect: { bodyContains: ['See you on Sat, Sun.'] } }
    - name: Not a list
      requests:
        - { path: /, form: { days: Fri }, expect: { bodyContains: [No days chosen.] } }
  hint: Make sure that you have an array. Then go through your own list of days and keep the ones that were sent.
  explanation: Filtering `DAYS` gives the right order and drops unknown values in one step. Only your own strings are printed, so nothing from the request reaches the page.

- slug: nameless-field
  format: fix
  title: The form that sends nothing
  prompt: |
    Repair the HTML of this form.

    The PHP is right, but tapping **Save** never shows `Saved: 20 degrees`. Two attributes are missing. Add them with their values, all in lower case, and leave the rest as it is.
  files:
    helpers.php: { from: ../site/helpers-05.php }
  cases:
    - name: The form posts
      requests:
        - { path: /, expect: { bodyContains: [method, post], bodyOmits: [Saved] } }
    - name: Sent as it stands
      requests:
        - { path: /, capture: { degrees: { field: degrees } }, expect: { status: 200 } }
        - { path: /, form: { degrees: '{{degrees}}' }, expect: { bodyContains: ['Saved: 20 degrees'] } }
    - name: Turned down
      requests:
        - { path: /, form: { degrees: '17' }, expect: { bodyContains: ['Saved: 17 degrees'] } }
  hint: Open the page, tap Save and look at the request. Which method did it use, and which pairs did it carry?
  explanation: A form uses GET unless it says `method="post"`, and a field without a `name` is never sent. An `id` is no substitute.
