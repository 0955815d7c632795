- slug: type-of-a-value
  format: choice
  title: What arrives?
  prompt: What does this print for `/?guests=4`?
  code: |
    <?php
    var_dump($_GET['guests'] ?? 1);
  request: { path: '/?guests=4' }
  options:
    - output: string(1) "4"
      correct: true
    - output: int(4)
      feedback: An address is text, and PHP does not guess which values are meant as numbers.
    - output: int(1)
      feedback: The default is used only when the name is missing.
    - output: string(8) "guests=4"
      feedback: PHP splits each pair. The name becomes the key.
  hint: Does anything in the script convert the value?
  explanation: Digits in a query string arrive as a string. Cast them before you compare with `===`.

- slug: build-a-link
  format: blank
  title: Build a link
  prompt: Turn the array into the end of an address.
  code: |
    <?php
    $filters = ['genre' => 'R&B'];
    echo '/albums', ___;
    echo ___($filters);
  blanks: [["'?'"], [http_build_query]]
  wrongChips: ["'&'", parse_str, htmlspecialchars]
  output: /albums?genre=R%26B
  hint: One character ends the path. One function goes from an array to text.
  explanation: '`http_build_query()` encodes the `&` as `%26`, so it stays part of the value. You add the `?` yourself.'

- slug: forecast-town
  format: fix
  title: A fragile forecast
  prompt: |
    Make the forecast cope with any address.

    For `/?town=Accra` it prints `Weather in Accra`. Trim the town and escape it. If `town` is missing, blank or an array, use `Leeds`. PHP must give no warnings.
  noWarnings: true
  cases:
    - name: A town
      requests:
        - { path: '/?town=Accra', expect: { bodyContains: [Weather in Accra], bodyOmits: [Leeds] } }
    - name: Missing or blank
      requests:
        - { path: /, expect: { bodyContains: [Weather in Leeds] } }
        - { path: '/?town=++', expect: { bodyContains: [Weather in Leeds] } }
    - name: An array
      requests:
        - { path: '/?town[]=Oslo', expect: { bodyContains: [Weather in Leeds] } }
    - name: A tag
      requests:
        - { path: '/?town=%3Ci%3E', expect: { bodyContains: ['Weather in &lt;i&gt;'] } }
  hint: Deal with one danger at a time. Is the value there, is it a string, and is anything left after trimming?
  explanation: '`??` covers a missing name and `is_string()` covers an array. Only then is it safe to trim, and the result is escaped as it is printed.'

- slug: page-of-stops
  format: write
  title: Two stops a page
  prompt: |
    Show one page of a tram line's stops.

    Read `page` from the query string. A page has two stops, joined by a comma and a space. `/?page=2` prints `Page 2: Museum, Park`.

    If `page` is missing, below 1 or not a number, show page 1. For a page with no stops, send status 404 and `No such page`.
  cases:
    - name: The second page
      requests:
        - { path: '/?page=2', expect: { status: 200, bodyContains: ['Page 2: Museum, Park'], bodyOmits: [Zoo] } }
    - name: The last page
      requests:
        - { path: '/?page=3', expect: { status: 200, bodyContains: ['Page 3: Zoo'] } }
    - name: No usable number
      requests:
        - { path: /, expect: { bodyContains: ['Page 1: Docks, Market'] } }
        - { path: '/?page=-4', expect: { bodyContains: ['Page 1: Docks, Market'] } }
        - { path: '/?page=two', expect: { bodyContains: ['Page 1: Docks, Market'] } }
    - name: A tag after the number
      requests:
        - { path: '/?page=2%3Cscript%3E', expect: { status: 200, bodyOmits: ['<script>'] } }
    - name: Past the end
      requests:
        - { path: '/?page=4', expect: { status: 404, bodyContains: [No such page] } }
  hint: Get a safe page number first. How many stops come before that page? `array_slice()` can skip them.
  explanation: Once it has been cast, the page number is safe to print. Checking it against the last page comes before any arithmetic, so even a huge number gets its 404. The slice starts at `($page - 1) * 2`.
