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
  blanks: [[__DIR__]]
  output: Corner Cycles
  hint: Its name has two underscores at each end, and is short for another word for a folder.
  explanation: '`__DIR__` is the folder of the current file, so the path is right wherever the script is run from.'

- slug: missing-tickets
  format: fix
  title: Only one ticket
  prompt: |
    Print a ticket for every guest.

    `$guests` is set for you. The script should run `ticket.php` for each guest, but it has two mistakes. For Ifeoma and Lars:

    ```text
    <p>Admit Ifeoma</p>
    <p>Admit Lars</p>
    ```
  files:
    ticket.php: |
      <p>Admit <?= htmlspecialchars($guest) ?></p>
  cases:
    - name: Two guests
      given: $guests = ['Ifeoma', 'Lars'];
      output: "<p>Admit Ifeoma</p>\n<p>Admit Lars</p>"
    - name: A shared ticket
      given: $guests = ['Mo & Jo'];
      output: <p>Admit Mo &amp; Jo</p>
    - name: Three guests
      given: $guests = ['Yuki', 'Omar', 'Inês'];
      output: "<p>Admit Yuki</p>\n<p>Admit Omar</p>\n<p>Admit Inês</p>"
  hint: Read the path in the error message letter by letter. Then ask how often the file is allowed to run.
  explanation: '`__DIR__` has no slash at its end, so the name needs one. A template that repeats needs plain `require`, because `require_once` skips every round after the first.'

- slug: render-a-card
  format: write
  title: A template as a string
  prompt: |
    Return a template's output as a string.

    Finish `renderCard(string $dish): string`. It should run `card.php`, which uses `$dish`, and **return** what that file prints. The function must print nothing itself, and must work each time it is called.
  files:
    card.php: |
      <h2><?= htmlspecialchars($dish) ?></h2>
  cases:
    - name: One card
      call: echo renderCard('Laksa');
      output: <h2>Laksa</h2>
    - name: Kept for later
      call: |
        $card = renderCard('Rice & peas');
        echo "Today\n", $card;
      output: "Today\n<h2>Rice &amp; peas</h2>"
    - name: Two cards, swapped
      call: |
        $first = renderCard('Dal');
        $second = renderCard('Pho');
        echo $second, $first;
      output: "<h2>Pho</h2>\n<h2>Dal</h2>"
    - name: The template changes
      files:
        card.php: |
          <p><?= htmlspecialchars($dish) ?></p>
      call: echo renderCard('Mole');
      output: <p>Mole</p>
  hint: Start collecting before you load the file, and hand back what was collected.
  explanation: '`ob_start()` catches the template''s output and `ob_get_clean()` returns it. The template sees `$dish` because it is required inside the function.'
