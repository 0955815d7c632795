- slug: find-the-language
  format: choice
  title: Find the language
  prompt: |
    Which expression gives the language?

    `$show` was loaded from `<show><episode lang="cy"/></show>`.
  options:
    - text: '`$show->episode[''lang'']`'
      correct: true
    - text: '`$show->show->episode[''lang'']`'
      feedback: '`$show` already stands for the root element, so its name isn''t repeated.'
    - text: '`$show->episode->lang`'
      feedback: That looks for a `<lang>` element. Here `lang` is an attribute.
    - text: '`$show[''episode''][''lang'']`'
      feedback: Square brackets with a name look for an attribute, and `episode` is an element.
  hint: Decide which names are elements and which are attributes.
  explanation: The variable is the root. An arrow reaches its child element, and square brackets reach that element's attribute.

- slug: exchange-rates
  format: blank
  title: Exchange rates
  prompt: Print the currency of each rate.
  code: |
    <?php
    $bank = simplexml_load_string(
        '<bank><rate code="JPY"/>'
        . '<rate code="KES"/></bank>',
    );
    foreach (___ as $rate) {
        echo ___, "\n";
    }
  blanks: [[$bank->rate], ["$rate['code']"]]
  wrongChips: [$bank->bank, $rate->code, "$bank['rate']"]
  output: "JPY\nKES"
  hint: Loop over the element that repeats. The currency sits inside its opening tag.
  explanation: '`$bank->rate` gives each `<rate>` element in turn, and `$rate[''code'']` reads its attribute.'

- slug: never-found
  format: fix
  title: The part is never found
  prompt: |
    Repair the stock look-up.

    `findStock($text, $code)` should return the stock of the part with that code. It should return `null`, with no warning, if the part isn't listed or the XML is broken.
  noWarnings: true
  files:
    parts.xml: |
      <parts>
        <part code="B2"><stock>14</stock></part>
        <part code="C9"><stock>0</stock></part>
      </parts>
  cases:
    - name: Listed parts
      call: |
        $text = file_get_contents('parts.xml');
        var_dump(findStock($text, 'B2'));
        var_dump(findStock($text, 'C9'));
      output: "int(14)\nint(0)"
    - name: An unknown part
      call: |
        $text = file_get_contents('parts.xml');
        var_dump(findStock($text, 'Z1'));
      output: 'NULL'
    - name: Broken XML
      call: var_dump(findStock('<parts>', 'B2'));
      output: 'NULL'
  hint: What type does an attribute have? And what does the parser return, and say, when it fails?
  explanation: An attribute is an object until you cast it. Internal errors keep the parser quiet, and the test for `false` stops you looping over nothing.

- slug: short-episodes
  format: write
  title: Short episodes
  prompt: |
    List the podcast episodes that fit a commute.

    `show.xml` holds elements like `<episode minutes="25"><title>Bees</title></episode>` directly under its root.

    Print each one of 30 minutes or less on its own line, as `Bees (25 min)`. If the XML is broken, print only `Feed unavailable`. A show with no episodes isn't broken, and prints nothing.
  cases:
    - name: Short and long
      files:
        show.xml: |
          <show>
            <episode minutes="25">
              <title>Bees</title></episode>
            <episode minutes="31">
              <title>Tides</title></episode>
            <episode minutes="8">
              <title>Moss</title></episode>
          </show>
      output: "Bees (25 min)\nMoss (8 min)"
    - name: Exactly half an hour
      files:
        show.xml: |
          <show><episode minutes="30">
            <title>Salt &amp; ice</title>
          </episode></show>
      output: Salt & ice (30 min)
    - name: No episodes yet
      files: { show.xml: '<show/>' }
      output: ''
    - name: Cut short
      files: { show.xml: '<show><episode' }
      output: Feed unavailable
  hint: Deal with a failed load first. In the loop, turn the attribute into a number before you compare it.
  explanation: The length is an attribute and the title is an element. The parser has already turned `&amp;` back into `&`. An empty `<show/>` is falsy, so only `=== false` tells it from broken XML.
