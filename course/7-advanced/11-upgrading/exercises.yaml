- slug: still-running
  format: choice
  title: Deprecated or dead?
  prompt: |
    What happens on PHP 8.5?

    An old script assigns `$order->note = 'Gift';`. The ordinary class `Order` declares no such property, and has no magic methods.
  options:
    - text: It is stored, with a deprecation message
      correct: true
    - text: The script stops with a fatal error at that line
      feedback: Deprecated features still work. The message warns you about a future version.
    - text: It is stored, and nothing is reported
      feedback: That was so up to PHP 8.1. Since 8.2, PHP reports it.
    - text: The assignment is skipped, with a warning
      feedback: The property is created, and you can read it back.
  hint: Think about what PHP does in the years before it removes a feature.
  explanation: Creating a dynamic property has been deprecated since PHP 8.2. Declaring `$note` in the class ends the message and keeps the code working in future.

- slug: warnings-that-throw
  format: blank
  title: Let no warning pass
  prompt: Turn warnings into exceptions for a test run.
  code: |
    <?php
    ___(function ($level, $message) {
        ___ new ErrorException($message);
    });

    try {
        $row = [];
        echo $row['town'];
    } catch (ErrorException $error) {
        echo $error->getMessage();
    }
  blanks: [[set_error_handler], [throw]]
  wrongChips: [error_log, error_reporting, return]
  output: Undefined array key "town"
  hint: A `catch` block never sees a plain warning. Something has to receive it and convert it.
  explanation: PHP passes the warning to the function given to `set_error_handler()`. What that function throws comes out at the line that caused the warning.

- slug: fix-old-class
  format: fix
  title: A class from 2009
  prompt: |
    Bring this class up to PHP 8.5.

    `new Badge('Lena', 'Park')` should give the text `L. Park`. Three things in it have been removed or deprecated since it was written. Repair them all, so that it runs with no warning or deprecation.
  noWarnings: true
  cases:
    - name: A badge
      call: |
        $badge = new Badge('Lena', 'Park');
        echo $badge->getText();
      output: L. Park
    - name: A longer surname
      call: |
        $badge = new Badge('Omar', 'Al Said');
        echo $badge->getText();
      output: O. Al Said
    - name: A one-letter name
      call: |
        $badge = new Badge('J', 'Moreau');
        echo $badge->getText();
      output: J. Moreau
  hint: Run it after each repair. Look at how the first letter is read, which method `new` calls, and which properties are declared.
  explanation: PHP 8.0 removed braces for string offsets, and stopped treating a method named after its class as the constructor. PHP 8.2 deprecated the undeclared `$last`.

- slug: upgrade-a-hash
  format: write
  title: Retire an MD5 hash
  prompt: |
    Upgrade a password at sign-in.

    Complete `upgradeHash()`. `$old` is an MD5 hash from the database. If `$typed` is the right password, return a new hash of it from `password_hash()`. Otherwise return null.

    Compare exactly: some different MD5 hashes look like equal numbers to `==`.

    Pass `$options` on as the third argument of `password_hash()`. A test uses it to ask for a quick hash, and a live site leaves it empty.
  cases:
    - name: The right password
      call: |
        $old = md5('tulip-77');
        $new = upgradeHash(
            'tulip-77', $old, ['cost' => 4],
        );
        var_dump(
            password_verify('tulip-77', $new),
        );
      output: bool(true)
    - name: The options are passed on
      call: |
        $old = md5('alto');
        $new = upgradeHash(
            'alto', $old, ['cost' => 5],
        );
        echo substr($new, 0, 7);
      output: $2y$05$
    - name: A wrong password
      call: |
        $old = md5('tulip-77');
        var_dump(upgradeHash('daisy', $old));
      output: 'NULL'
    - name: The hash typed as a password
      call: |
        $old = md5('tulip-77');
        var_dump(upgradeHash($old, $old));
      output: 'NULL'
    - name: Hashes that both start with 0e
      call: |
        $old = md5('240610708');
        var_dump(upgradeHash('QNKCDZO', $old));
      output: 'NULL'
  hint: Hash what was typed in the old way to check it. The new hash is made from the password itself.
  explanation: '`hash_equals()` compares the two MD5 hashes as text. Only then is the password hashed afresh, so a wrong guess can never replace someone''s password.'
