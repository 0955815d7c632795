- slug: slice-and-join
  format: choice
  title: Split, slice, join
  prompt: What does this script print?
  code: |
    <?php
    $parts = explode('/', 'uk/shop/tea/green');
    $middle = array_slice($parts, 1, 2);
    echo implode('-', $middle);
  options:
    - { output: shop-tea, correct: true }
    - { output: uk-shop, feedback: An offset of 1 skips the first element. }
    - { output: shop-tea-, feedback: '`implode()` puts the separator only between elements.' }
    - { output: shop, feedback: The 2 is how many elements to take. It is not an index to stop at. }
  hint: The two numbers mean the same as they do in `substr()`.
  explanation: The slice skips one piece and takes two, and `implode()` puts a hyphen between them.

- slug: gather-donations
  format: blank
  title: Any number of gifts
  prompt: Let the function add up any number of donations.
  code: |
    <?php
    function sumGifts(int ___$gifts): int
    {
        return ___($gifts);
    }

    echo sumGifts(5, 20, 10);
  blanks: [['...'], [array_sum]]
  wrongChips: ['&', count, array_last]
  output: '35'
  hint: Three separate arguments have to end up in one list.
  explanation: The dots make `$gifts` variadic, so it holds `[5, 20, 10]`, and `array_sum()` adds those up.

- slug: fix-ticket-check
  format: fix
  title: Too many winners
  prompt: |
    Stop the raffle paying out for the wrong ticket.

    `checkTicket($ticket, $drawn)` takes a ticket number and a string of winning numbers separated by commas. It should return `true` only when the ticket is exactly one of them: `'7'` is not `'007'`. There are two mistakes.
  cases:
    - { name: A winning ticket, call: "var_dump(checkTicket('120', '007,120'));", output: bool(true) }
    - { name: Missing zeros, call: "var_dump(checkTicket('7', '007,120'));", output: bool(false) }
    - { name: Part of a number, call: "var_dump(checkTicket('12', '007,120'));", output: bool(false) }
    - { name: One number drawn, call: "var_dump(checkTicket('033', '033'));", output: bool(true) }
  hint: Look at `$winners` with `print_r()`. Then ask how the tickets are being compared.
  explanation: '`explode()` takes the separator first. `in_array()` needs `true` as a third argument, or it compares `''7''` and `''007''` as numbers.'

- slug: join-names
  format: write
  title: Ana, Bo and Cy
  prompt: |
    Join names as you would in a sentence.

    `joinNames($names)` takes a list and returns a string. Put `and` between the last two names, with a space on each side. Put a comma and a space between the others:

    ```text
    Ana, Bo and Cy
    ```

    One name is returned alone. An empty list gives an empty string.
  cases:
    - { name: Four names, call: "$names = ['Ana', 'Bo', 'Cy', 'Dita'];\necho joinNames($names);", output: 'Ana, Bo, Cy and Dita' }
    - { name: Two names, call: "echo joinNames(['Hana', 'Musa']);", output: Hana and Musa }
    - { name: One name, call: "echo joinNames(['Iker']);", output: Iker }
    - { name: Nobody, call: 'var_dump(joinNames([]));', output: 'string(0) ""' }
  hint: Deal with short lists first. Treat any other as two parts, the last name and everything before it.
  explanation: Slice off all but the last name, join those with commas, and add " and " with `array_last()`. For fewer than two names, `implode()` alone gives the right answer.

- slug: recent-average
  format: write
  title: Recent form
  prompt: |
    Average a player's latest scores.

    `getRecentAverage($scores)` takes a list of scores, oldest first. Return the average of the last three, or of all of them if there are fewer. Don't round it. For an empty list, return 0.
  cases:
    - { name: Five games, call: "$scores = [2, 4, 9, 6, 12];\necho getRecentAverage($scores);", output: '9' }
    - { name: Exactly three, call: 'echo getRecentAverage([0, 10, 5]);', output: '5' }
    - { name: Only two, call: 'echo getRecentAverage([7, 8]);', output: '7.5' }
    - { name: No games, call: 'echo getRecentAverage([]);', output: '0' }
  hint: An offset can count from the end. Divide by the number of scores that you really took.
  explanation: '`array_slice($scores, -3)` takes up to three scores from the end. Its sum divided by its count is the average, once the empty list is ruled out.'
