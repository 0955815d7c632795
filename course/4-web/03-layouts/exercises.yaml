- slug: buffer-order
  format: choice
  title: In what order?
  prompt: What does this script print?
  code: |
    <?php
    echo 'A';
    ob_start();
    echo 'B';
    $caught = ob_get_clean();
    echo 'C', $caught;
  options:
    - output: ACB
      correct: true
    - output: ABC
      feedback: The B is collected, and appears only when `$caught` is printed.
    - output: ABCB
      feedback: A buffer keeps the output instead of sending it. It doesn't take a copy.
    - output: CAB
      feedback: The A was sent before the buffer started.
  hint: Which `echo` runs while the buffer is collecting?
  explanation: A is sent at once. B goes into `$caught`, which is printed after C.

- slug: load-settings
  format: blank
  title: Load the settings
  prompt: |
    Load the file that sits beside this script.

    Type the constant that holds the script's own folder.
  code: |
    <?php
    $shop = require ___ . '/shop.php';
    echo $shop['name'];
  files:
    shop.php: |
      <?php
      return ['name' => 'Corner Cycles'];
  blanks: [[__DIR__, __dir__]]
  output: Corner Cycles
  hint: Its name has two underscores at each end, and is short for another word for a folder.
  explanation: '`__DIR__` is the folder of the current file, so the path is right wherever the script is run from.'

- slug: missing-tickets
  format: fix
  title: Only one ticket
  prompt: |
    Print a ticket for every guest.

    The page should run `ticket.php` for each name in `guests.php`, but it has two mistakes. For Ifeoma and Lars:

    ```text
    <p>Admit Ifeoma</p>
    <p>Admit Lars</p>
    ```
  files:
    guests.php: "<?php\nreturn ['Ifeoma', 'Lars'];\n"
    ticket.php: |
      <p>
        Admit <?= htmlspecialchars($guest) ?>
      </p>
  cases:
    - name: Two guests
      requests:
        - { path: /, expect: { bodyContains: [Admit Ifeoma, Admit Lars] } }
    - name: A shared ticket
      files: { guests.php: "<?php\nreturn ['Mo & Jo'];\n" }
      requests:
        - { path: /, expect: { bodyContains: ['Admit Mo &amp; Jo'], bodyOmits: [Lars] } }
    - name: Three guests
      files: { guests.php: "<?php\nreturn ['Yuki', 'Omar', 'Inês'];\n" }
      requests:
        - { path: /, expect: { bodyContains: [Admit Yuki, Admit Omar, Admit Inês] } }
  hint: Read the path in the error message letter by letter. Then ask how often the file is allowed to run.
  explanation: '`__DIR__` has no slash at its end, so the name needs one. A template that repeats needs plain `require`, because `require_once` skips every round after the first.'

- slug: render-a-card
  format: write
  title: A template as a string
  prompt: |
    Return a template's output as a string.

    Finish `renderCard(string $dish): string`. It should run `card.php`, which uses `$dish`, and **return** what that file prints. The function must print nothing itself, so that the page can put each card inside an `<li>`.
  files:
    dishes.php: "<?php\nreturn ['Laksa', 'Dal'];\n"
    card.php: |
      <b><?= htmlspecialchars($dish) ?></b>
  cases:
    - name: Two cards
      requests:
        - { path: /, expect: { bodyContains: ['<li><b>Laksa</b></li>', '<li><b>Dal</b></li>'] } }
    - name: Another menu
      files: { dishes.php: "<?php\nreturn ['Rice & peas'];\n" }
      requests:
        - { path: /, expect: { bodyContains: ['<li><b>Rice &amp; peas</b></li>'], bodyOmits: [Laksa] } }
    - name: The template changes
      files:
        card.php: |
          <p><?= htmlspecialchars($dish) ?></p>
      requests:
        - { path: /, expect: { bodyContains: ['<li><p>Laksa</p></li>'] } }
  hint: Start collecting before you load the file, and hand back what was collected.
  explanation: "`ob_start()` catches the template's output and `ob_get_clean()` returns it. The template sees `$dish` because it is required inside the function."
