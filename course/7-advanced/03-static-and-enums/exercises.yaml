- slug: shared-or-own
  format: choice
  title: Shared or its own
  prompt: What does this script print?
  code: |
    <?php
    class Till
    {
        public static int $all = 0;
        public int $own = 0;

        public function addSale(): void
        {
            self::$all++;
            $this->own++;
        }
    }
    $front = new Till();
    $back = new Till();
    $front->addSale();
    $back->addSale();
    echo Till::$all, ' ', $back->own;
  options:
    - output: '2 1'
      correct: true
    - output: '1 1'
      feedback: A static property exists once, so both tills added to the same number.
    - output: '2 2'
      feedback: '`$own` is an ordinary property, and each till has one.'
    - output: '0 1'
      feedback: '`self::$all` and `Till::$all` are the same variable.'
  hint: How many copies of each property exist?
  explanation: There is one `$all` for the class and one `$own` for each object. Two sales were made in all, one of them at the back till.

- slug: unknown-size
  format: blank
  title: A size we don't sell
  prompt: Fall back to a small cup when the size is unknown.
  code: |
    <?php
    enum Cup: string
    {
        case Small = 'S';
        case Large = 'L';
    }
    $cup = Cup::___('XXL') ?? Cup::Small;
    echo $cup->___;
  blanks: [[tryFrom], [value]]
  wrongChips: [from, name, cases]
  output: S
  hint: '`??` helps only if the look-up returns null.'
  explanation: '`tryFrom()` returns null for an unknown value, where `from()` would throw. `value` is the backing string, while `name` would be `Small`.'

- slug: fix-member-fee
  format: fix
  title: No price for anyone
  prompt: |
    Give members and guests their prices.

    `getFee()` receives text from a form. It should return 4 for `member`, 9 for `guest`, and null for any other text. At the moment it returns null for everyone.
  cases:
    - name: A member
      call: |
        var_dump(getFee('member'));
      output: int(4)
    - name: A guest
      call: |
        var_dump(getFee('guest'));
      output: int(9)
    - name: Unknown text
      call: |
        var_dump(getFee('admin'));
      output: 'NULL'
    - name: Nothing sent
      call: |
        var_dump(getFee(''));
      output: 'NULL'
  hint: '`match` compares strictly. What type is on each side of that comparison?'
  explanation: A string is never identical to an enum case. `Pass::tryFrom($text)` converts it first, and its null for unknown text lands on `default`.

- slug: next-stage
  format: write
  title: Move a task along
  prompt: |
    Give the enum a method that finds the next stage.

    Write `getNext()`, which returns a `Stage`. `Todo` leads to `Doing`, `Doing` leads to `Done`, and `Done` stays `Done`.
  cases:
    - name: Starting work
      call: |
        echo Stage::Todo->getNext()->name;
      output: Doing
    - name: Finishing
      call: |
        echo Stage::Doing->getNext()->name;
      output: Done
    - name: Already finished
      call: |
        $next = Stage::Done->getNext();
        var_dump($next === Stage::Done);
      output: bool(true)
  hint: Inside an enum's method, `$this` is one of the cases.
  explanation: '`match ($this)` maps each case to its successor. The order of the stages now lives in one place, beside the stages themselves.'
