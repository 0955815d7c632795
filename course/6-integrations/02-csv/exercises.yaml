- slug: count-fields
  format: choice
  title: Count the fields
  prompt: What does this print?
  code: |
    <?php
    $line = '7,"Rossi, Gia",,Turin';
    $row = str_getcsv($line, escape: '');
    echo count($row);
  options:
    - { output: '4', correct: true }
    - output: '5'
      feedback: The comma inside the quotes is part of the name.
    - output: '3'
      feedback: Two commas together mark an empty field, which still counts.
  hint: Count only the commas that are outside quotes.
  explanation: The fields are `7`, `Rossi, Gia`, an empty string and `Turin`.

- slug: semicolons
  format: blank
  title: A file from Hamburg
  prompt: Read the price from a row that uses semicolons.
  code: |
    <?php
    $row = ___(
        'Rye bread;3,40',
        ___: ';',
        escape: '',
    );
    echo $row[1];
  blanks: [[str_getcsv], [separator]]
  wrongChips: [fgetcsv, fputcsv, enclosure]
  output: 3,40
  hint: The row is in a string. There is no stream here.
  explanation: '`str_getcsv()` reads a string. With a semicolon as the separator, the comma in the price is ordinary text.'

- slug: guest-export
  format: fix
  title: Mend the export
  prompt: |
    Make the export safe for any name.

    `printCsv(array $rows)` joins fields with commas, which breaks when a field holds a comma or a quote. Print each row with `fputcsv()` instead, with no deprecation notice.
  noWarnings: true
  require: [{ any: [fputcsv], message: 'Write each row with `fputcsv()`.' }]
  cases:
    - name: Plain fields
      call: printCsv([['Amara', 2], ['Lev', 1]]);
      output: "Amara,2\nLev,1"
    - name: A comma
      call: printCsv([['Silva, Rui', 4]]);
      output: '"Silva, Rui",4'
    - name: Quotes
      call: printCsv([['Jo "JJ" Park', 1]]);
      output: '"Jo ""JJ"" Park",1'
  hint: The function writes to a stream. Which stream goes to the same place as `echo`?
  explanation: Open `php://output` once and give it each row. `fputcsv()` adds the quotes, doubles any inside a field and ends the line.

- slug: sum-column
  format: write
  title: Add up the donations
  prompt: |
    Total the `pence` column of `gifts.csv`.

    The first row names the columns, and their order varies. Skip blank lines. Every other row is complete. Print the sum as `Total: 1750`, with no warning.
  noWarnings: true
  cases:
    - name: Two gifts
      files: { gifts.csv: "donor,pence\nAsha,1000\nTom,750\n" }
      output: 'Total: 1750'
    - name: Other columns
      files: { gifts.csv: "town,donor,pence\nCork,\"Byrne, Orla\",500\n" }
      output: 'Total: 500'
    - name: A blank line
      files: { gifts.csv: "pence,donor\n200,Li\n\n300,Sam\n" }
      output: 'Total: 500'
    - name: No gifts
      files: { gifts.csv: "donor,pence\n" }
      output: 'Total: 0'
  hint: Read the header before the loop and pair it with each row. Remember what a blank line looks like once it is read.
  explanation: '`array_combine()` lets you ask for `pence` by name. It throws if the two arrays differ in length, so the `[null]` of a blank line is skipped first.'
