- slug: last-reference
  format: choice
  title: Last one out
  prompt: What does this script print?
  code: |
    <?php
    class Lamp
    {
        public function __destruct()
        {
            echo 'off ';
        }
    }
    $lamp = new Lamp();
    $spare = $lamp;
    unset($lamp);
    echo 'one ';
    unset($spare);
    echo 'two ';
  options:
    - output: one off two
      correct: true
    - output: off one two
      feedback: After the first `unset()`, `$spare` still refers to the lamp.
    - output: off one off two
      feedback: Assignment did not copy the object. There is one lamp, so it is destroyed once.
    - output: one two off
      feedback: PHP does not wait for the end of the script once nothing refers to an object.
  hint: How many objects are there, and how many variables refer to them?
  explanation: A destructor runs when the last reference disappears. Here that is the second `unset()`.

- slug: share-likes
  format: blank
  title: Share a like button
  prompt: Give `Comment` the shared members.
  code: |
    <?php
    ___ HasLikes
    {
        public int $likes = 0;

        public function addLike(): void
        {
            $this->likes++;
        }
    }
    class Comment
    {
        ___ HasLikes;
    }
    $comment = new Comment();
    $comment->addLike();
    echo $comment->likes;
  blanks: [[trait], [use]]
  wrongChips: [interface, extends, include]
  output: '1'
  hint: The first block holds working code, and `Comment` takes it in without gaining a parent.
  explanation: '`trait` declares the bundle, and `use` inside a class body copies its property and method into that class.'

- slug: fix-running-order
  format: fix
  title: Print a track's length
  prompt: |
    Let a `Length` be used as a string.

    The author meant `"Time: $length"` to give `Time: 3:05` for 185 seconds, but PHP says that the object cannot be converted. The method has two faults, and neither is in the format string.
  cases:
    - name: Inside a string
      call: |
        $length = new Length(185);
        echo "Time: $length";
      output: 'Time: 3:05'
    - name: Joined with a dot
      call: |
        echo '[' . new Length(59) . ']';
      output: '[0:59]'
    - name: In a list
      call: |
        echo implode(', ', [
            new Length(600),
            new Length(0),
        ]);
      output: '10:00, 0:00'
  hint: Check the method's name first. Then ask how PHP is to get hold of the text.
  explanation: PHP looks for `__toString`, with two underscores, and the method must return its text. `sprintf()` builds the string that `printf()` would have printed.

- slug: callable-range
  format: write
  title: A rule that you can call
  prompt: |
    Make `Between` callable.

    Calling a `Between` object with an int should return `true` if the number is from `$min` to `$max`, both included, and `false` otherwise.
  cases:
    - name: Inside and outside
      call: |
        $isTeen = new Between(13, 19);
        var_dump($isTeen(15));
        var_dump($isTeen(20));
      output: "bool(true)\nbool(false)"
    - name: Both ends count
      call: |
        $isRoll = new Between(1, 6);
        var_dump($isRoll(1));
        var_dump($isRoll(6));
      output: "bool(true)\nbool(true)"
    - name: As a filter
      call: |
        $safe = array_filter(
            [-1, 2, 5, 9],
            new Between(0, 5),
        );
        echo implode(' ', $safe);
      output: '2 5'
  hint: One magic method receives the arguments when an object is followed by round brackets.
  explanation: '`__invoke` makes the object a callable that carries its own settings, so `array_filter()` accepts it as readily as a closure.'
