- slug: escaped-source
  format: choice
  title: What is sent?
  prompt: What does this script send to the browser?
  code: |
    <?php
    echo htmlspecialchars('<b>Sale</b>');
  options:
    - output: '&lt;b&gt;Sale&lt;/b&gt;'
      correct: true
    - output: Sale
      feedback: Escaping removes nothing. It changes how some characters are written.
    - output: <b>Sale</b>
      feedback: That is what the reader sees, after the browser has turned the codes back into characters.
    - output: '&lt;b>Sale&lt;/b>'
      feedback: Both angle brackets are among the five characters that are replaced.
  hint: Think about the text that travels, before any browser displays it.
  explanation: Each `<` becomes `&lt;` and each `>` becomes `&gt;`. The browser shows the brackets and makes nothing bold.

- slug: close-the-loop
  format: blank
  title: A list of platforms
  prompt: Complete the template's loop.
  code: |
    <?php foreach ([1, 2] as $number)___ ?>
    <li>Platform ___ $number ?></li>
    <?php ___; ?>
  blanks: [[':'], ['<?='], [endforeach]]
  wrongChips: ['{', '<?php', endif]
  output: "<li>Platform 1</li>\n<li>Platform 2</li>"
  hint: This spelling of a loop has no braces. The middle blank has to print.
  explanation: A colon opens the block and `endforeach` closes it. `<?=` prints the value, whereas `<?php` alone would print nothing.

- slug: missing-page
  format: fix
  title: A safe apology
  prompt: |
    Make a "not found" page safe.

    The visitor controls both `$path` and `$browser`, the name that their browser gives. Each must be escaped exactly once. Keep the wording and the status. For the path `/pots&pans`, the HTML should include:

    ```text
    No page at /pots&amp;pans
    ```
  cases:
    - name: An ampersand
      requests:
        - { path: '/pots&pans', expect: { status: 404, bodyContains: ['No page at /pots&amp;pans'] } }
    - name: A tag in the path
      requests:
        - { path: '/%3Cscript%3E', expect: { status: 404, bodyContains: ['No page at /&lt;script&gt;'], bodyOmits: ['<script>'] } }
    - name: Quotes in the browser's name
      requests:
        - path: /sofa
          headers: { User-Agent: 'The "Big" One' }
          expect: { bodyContains: ['The &quot;Big&quot; One'], bodyOmits: ['"Big"'] }
  hint: Count how many times each variable passes through `htmlspecialchars()`.
  explanation: The path was escaped twice, which turned `&` into `&amp;amp;`. The browser's name was not escaped at all, so a quote could end the attribute early.

- slug: breadcrumb-trail
  format: write
  title: You are here
  prompt: |
    Show visitors where they are in a shop.

    The starter splits the path into `$sections`, a list of strings. Print each one, escaped, in an `<li>` of its own. For `/home/pots&pans`:

    ```text
    <li>home</li>
    <li>pots&amp;pans</li>
    ```

    Print `Front page` only when the list is empty, and no `<li>` with it.
  cases:
    - name: Two sections
      requests:
        - { path: '/home/pots&pans', expect: { bodyContains: ['<li', '>home<', '>pots&amp;pans<'], bodyOmits: [Front page] } }
    - name: A tag in the path
      requests:
        - { path: '/%3Cscript%3E', expect: { bodyContains: ['&lt;script&gt;'], bodyOmits: ['<script>'] } }
    - name: The front page
      requests:
        - { path: /, expect: { bodyContains: [Front page], bodyOmits: ['</li>'] } }
  hint: The paragraph needs a condition around it, and the list item needs a loop.
  explanation: The `if` prints the paragraph only for an empty list, and the loop repeats the `<li>`. A path is the visitor's text like any other, so each piece is escaped.
