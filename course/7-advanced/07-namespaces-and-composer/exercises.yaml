- slug: full-names
  format: choice
  title: Work out the full names
  prompt: What does this script print?
  code: |
    <?php
    namespace Blog;

    use Media\Image;

    echo Image::class, "\n";
    echo Post::class;
  options:
    - output: "Media\\Image\nBlog\\Post"
      correct: true
    - output: "Blog\\Media\\Image\nBlog\\Post"
      feedback: The name after `use` is always a full name. The current namespace is not added to it.
    - output: "Media\\Image\nPost"
      feedback: A class name with no `use` line belongs to the current namespace.
    - text: An error, as neither class exists
      feedback: '`::class` only works out a name. It does not load the class.'
  hint: One name was imported. Where does PHP assume that the other lives?
  explanation: '`Image` follows its `use` line, and `Post` gets the file''s namespace. Neither step needs the class to exist.'

- slug: two-tables
  format: blank
  title: Two kinds of table
  prompt: Import the library's class under another name.
  code: |
    <?php
    ___ Restaurant;

    ___ Html\Table ___ Grid;

    echo Table::class, "\n";
    echo Grid::class;
  blanks: [[namespace], [use], [as]]
  wrongChips: [import, require, '=>']
  output: "Restaurant\\Table\nHtml\\Table"
  hint: First say where this file's own names live. No file is being loaded here.
  explanation: The file's `namespace` claims the short name `Table`, so the library's class is imported with `use` and renamed with `as`.

- slug: fix-missed-catch
  format: fix
  title: A catch that never catches
  prompt: |
    Make the `catch` block work again.

    `readTheme()` should return `light` when the JSON is broken. It did, until the file was given a namespace. Now the exception escapes. Repair it and keep the namespace.
  cases:
    - name: Valid settings
      call: |
        echo App\readTheme('{"theme":"dark"}');
      output: dark
    - name: Cut short
      call: |
        echo App\readTheme('{"theme":');
      output: light
    - name: An empty file
      call: |
        echo App\readTheme('');
      output: light
  hint: What is the full name of the class that this `catch` is waiting for?
  explanation: The block waited for `App\JsonException`, which does not exist, and `catch` never complains about an unknown class. Write `\JsonException` or add `use JsonException;`.

- slug: class-to-path
  format: write
  title: From a name to a file
  prompt: |
    Find a class's file by PSR-4.

    The prefix `Shop\` maps to `src/`. Complete `findPath()` so that `Shop\Cart\Line` gives:

    ```text
    src/Cart/Line.php
    ```

    Return null for a class that does not start with that prefix.
  cases:
    - name: A nested class
      call: |
        echo findPath('Shop\Cart\Line');
      output: src/Cart/Line.php
    - name: At the top
      call: |
        echo findPath('Shop\Till');
      output: src/Till.php
    - name: The prefix appears twice
      call: |
        echo findPath('Shop\Shop\Door');
      output: src/Shop/Door.php
    - name: Another package
      call: |
        var_dump(findPath('Shopping\Bag'));
      output: 'NULL'
  hint: Check the start of the name, cut the prefix off by its length, then deal with the separators. A backslash in a string is written twice.
  explanation: Only the leading prefix is swapped for the directory, and the remaining backslashes become slashes. Composer's autoloader does this for each prefix in `composer.json`.
