- slug: zero-retries
  format: choice
  title: No retries, please
  prompt: |
    What does this print?

    The environment variable `RETRIES` is set to `0`.
  env: { RETRIES: '0' }
  code: |
    <?php
    $retries = getenv('RETRIES') ?: 3;
    var_dump($retries);
  options:
    - { output: int(3), correct: true }
    - output: int(0)
      feedback: '`getenv()` never returns an int, and `?:` wouldn''t keep a zero.'
    - output: string(1) "0"
      feedback: That is what `getenv()` returns, but `?:` then finds it falsy.
  hint: Which strings are falsy?
  explanation: The string `"0"` is falsy, so the default wins and the setting is ignored. Compare with `=== false` when zero is a real choice.

- slug: typed-settings
  format: blank
  title: Settings with types
  prompt: Read the setting as a number.
  code: |
    <?php
    $settings = ___(
        'seats = 40',
        false,
        ___,
    );
    var_dump($settings['seats']);
  blanks: [[parse_ini_string], [INI_SCANNER_TYPED]]
  wrongChips: [getenv, parse_ini_file, INI_SCANNER_NORMAL]
  output: int(40)
  hint: The settings are already in a string. By default, every value would be a string too.
  explanation: '`parse_ini_string()` parses text, and `INI_SCANNER_TYPED` turns `40` into an int.'

- slug: leaky-error
  format: fix
  title: An error that says too much
  prompt: |
    Keep the key out of the code and out of messages.

    `getSmsKey()` should return the environment variable `SMS_KEY`, which is always set.

    `hideKey($message)` prepares a message for the log. It should replace each appearance of that key with `[hidden]`.
  cases:
    - name: The key comes from the server
      env: { SMS_KEY: live-90c }
      call: echo getSmsKey();
      output: live-90c
    - name: A message with the key
      env: { SMS_KEY: live-55e }
      call: echo hideKey('Key live-55e refused');
      output: Key [hidden] refused
    - name: The key appears twice
      env: { SMS_KEY: k72 }
      call: echo hideKey('Sent k72, k72 expired');
      output: Sent [hidden], [hidden] expired
    - name: A harmless message
      env: { SMS_KEY: test-1 }
      call: echo hideKey('Timed out');
      output: Timed out
  hint: Each function needs one line changed. The second can call the first.
  explanation: With the key in the environment, each server supplies its own. Error messages from other services sometimes repeat your key, so clean them before you log them.

- slug: load-settings
  format: write
  title: Load the mail settings
  prompt: |
    Read three settings from the environment.

    - `MAIL_HOST` is required. If it is missing or empty, print only `MAIL_HOST is not set`.
    - `MAIL_RETRIES` is 3 if it isn't set. Zero is allowed.
    - `MAIL_LIVE` is on for `1`, `true`, `on` or `yes`, and otherwise off.

    Print the host, the retries, and `live` for on or `test` for off, as in `mx.example 3 test`.
  cases:
    - name: Only the host
      env: { MAIL_HOST: mx.example }
      output: mx.example 3 test
    - name: Everything set
      env: { MAIL_HOST: post.example, MAIL_RETRIES: '5', MAIL_LIVE: 'yes' }
      output: post.example 5 live
    - name: Zero and false
      env: { MAIL_HOST: mx.example, MAIL_RETRIES: '0', MAIL_LIVE: 'false' }
      output: mx.example 0 test
    - name: No host
      env: { MAIL_LIVE: '1' }
      output: MAIL_HOST is not set
    - name: An empty host
      env: { MAIL_HOST: '' }
      output: MAIL_HOST is not set
  hint: Truthiness will mislead you twice here. A missing variable is exactly `false`, and there is a filter for switches.
  explanation: Comparing with `false` keeps a setting of `0`, and `FILTER_VALIDATE_BOOL` stops the text `false` from switching live mail on.
