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

- slug: escape-the-advert
  format: fix
  title: Escape the advert
  prompt: |
    Make a noticeboard's adverts safe.

    `$item` and `$seller` are set for you, and the public wrote both. Each must be escaped exactly once. Keep the HTML as it is. For `Pots & pans` from `Jo`:

    ```text
    <p title="Jo">Pots &amp; pans</p>
    ```
  cases:
    - name: An ampersand
      given: $item = 'Pots & pans'; $seller = 'Jo';
      output: <p title="Jo">Pots &amp; pans</p>
    - name: Tags in the item
      given: $item = '<b>Sofa</b>'; $seller = 'Wei';
      output: <p title="Wei">&lt;b&gt;Sofa&lt;/b&gt;</p>
    - name: Quotes in the name
      given: $item = 'Bike'; $seller = '"Big" Al';
      output: <p title="&quot;Big&quot; Al">Bike</p>
  hint: Count how many times each variable passes through `htmlspecialchars()`.
  explanation: The item was escaped twice, which turned `&` into `&amp;amp;`. The seller was not escaped at all, so a quote could end the attribute early.

- slug: song-requests
  format: write
  title: Song requests
  prompt: |
    List the songs that guests asked for.

    `$songs` is set for you: a list of strings. Print each one, escaped, as an `<li>` on its own line with no indent. If the list is empty, print only `<p>No requests</p>`.

    ```text
    <li>Salt &amp; Sea</li>
    <li>Late Bus</li>
    ```
  cases:
    - name: Two songs
      given: $songs = ['Salt & Sea', 'Late Bus'];
      output: "<li>Salt &amp; Sea</li>\n<li>Late Bus</li>"
    - name: A guest tries a tag
      given: $songs = ['<script>'];
      output: <li>&lt;script&gt;</li>
    - name: An apostrophe
      given: $songs = ["Ola's Waltz"];
      output: <li>Ola&#039;s Waltz</li>
    - name: No songs
      given: $songs = [];
      output: <p>No requests</p>
  hint: The paragraph needs a condition around it, and the list item needs a loop. Give each PHP tag that opens or closes a block its own line.
  explanation: The `if` prints the paragraph only for an empty list. The loop needs no condition, because it has no rounds when there are no songs.
