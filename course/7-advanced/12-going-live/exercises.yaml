- slug: after-the-handler
  format: choice
  title: After the handler
  prompt: What does this script print?
  code: |
    <?php
    set_exception_handler(function ($error) {
        echo 'Sorry.';
    });
    echo 'Saving. ';
    throw new RuntimeException('No disk.');
    echo ' Saved.';
  options:
    - output: Saving. Sorry.
      correct: true
    - output: Saving. Sorry. Saved.
      feedback: The handler is not a `catch` block. The script ends once it has run.
    - output: Saving. No disk.
      feedback: The message appears only if the handler prints it.
    - output: Sorry. Saving.
      feedback: Registering the handler does not call it. It waits for an uncaught exception.
  hint: Is there anywhere for the script to carry on from?
  explanation: The handler replaces PHP's fatal error message, and then the script stops. To recover and continue, you need `try` and `catch`.

- slug: time-a-step
  format: blank
  title: Time a step
  prompt: |
    Measure a pause in milliseconds.

    `usleep(20000)` waits for 20 milliseconds.
  code: |
    <?php
    $readClock = fn() => ___(true);
    $start = $readClock();
    usleep(20000);
    $elapsed = $readClock() - $start;
    $ms = $elapsed / ___;
    if ($ms > 10 && $ms < 5000) {
        echo 'That looks right';
    }
  blanks: [[hrtime], ['1000000']]
  wrongChips: [time, '1000', '1000000000']
  output: That looks right
  hint: You need a stopwatch, not the time of day. PHP's counts in billionths of a second.
  explanation: '`hrtime(true)` counts nanoseconds, and there are a million of those in a millisecond. Only the difference between two readings has any meaning.'

- slug: fix-leaky-handler
  format: fix
  title: An error page that tells all
  prompt: |
    Stop the error page from leaking.

    When a page fails, visitors see the technical message, with status 200. Change the handler to answer with status 500 and only the text in `APOLOGY`. Send the message to `error_log()` instead.
  require: [{ any: [error_log], message: Log the message with `error_log()`. }]
  forbid:
    - any: ['error_log(APOLOGY)']
      message: The apology is for the visitor. Log the error's own message.
  files:
    pages.php: |
      <?php
      $path = $_SERVER['REQUEST_URI'];
      if ($path === '/book') {
          throw new RuntimeException(
              'Cannot open /srv/studio.db',
          );
      }
      echo $path === '/share'
          ? intdiv(60, 0)
          : 'Welcome';
  cases:
    - name: A page that works
      requests:
        - { path: /, expect: { status: 200, body: Welcome } }
    - name: The database is down
      requests:
        - { path: /book, expect: { status: 500, body: 'Sorry, please try later.' } }
    - name: A bug in the code
      requests:
        - { path: /share, expect: { status: 500, body: 'Sorry, please try later.' } }
  hint: There are two audiences, you and the visitor. Remember that a status has to be set before any output.
  explanation: The log keeps the detail that you need, and the visitor learns nothing about your server. Status 500 tells monitors and search engines that this is not the real page.

- slug: launch-check
  format: write
  title: A check before launch
  prompt: |
    Find the settings that are not ready.

    `REQUIRED` holds the values that a live server needs. Complete `findProblems()`. It returns a list of the names whose value in `$actual` is different or missing, in the order of `REQUIRED`. Ignore any other settings, and cause no warning.
  noWarnings: true
  cases:
    - name: Ready to go
      call: |
        echo json_encode(findProblems([
            'display_errors' => '0',
            'log_errors' => '1',
            'expose_php' => '0',
            'memory_limit' => '128M',
        ]));
      output: '[]'
    - name: Errors on show
      call: |
        echo json_encode(findProblems([
            'expose_php' => '0',
            'log_errors' => '0',
            'display_errors' => '1',
        ]));
      output: '["display_errors","log_errors"]'
    - name: A missing setting
      call: |
        echo json_encode(findProblems([
            'display_errors' => '0',
            'log_errors' => '1',
        ]));
      output: '["expose_php"]'
  hint: Loop over what is required, not over what you were given, or you will never notice a gap.
  explanation: A release script can run a check like this on the server's settings and refuse to continue. A checklist that runs itself is never skipped on a busy day.
