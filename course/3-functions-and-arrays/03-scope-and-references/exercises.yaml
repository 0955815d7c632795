- slug: copy-or-reference
  format: choice
  title: Copy or reference?
  prompt: What does this script print?
  code: |
    <?php
    function addGoals($home, &$away)
    {
        $home++;
        $away++;
    }

    $home = 1;
    $away = 1;
    addGoals($home, $away);
    echo "$home:$away";
  options:
    - { output: '1:2', correct: true }
    - { output: '2:2', feedback: 'Sharing a name does not link two variables. The local `$home` is a copy.' }
    - { output: '1:1', feedback: 'A parameter with `&` changes the caller''s variable, even with no `return`.' }
    - { output: '2:1', feedback: 'The `&` marks the parameter that is shared, and the other is copied.' }
  hint: The two parameters differ by one character.
  explanation: '`$home` is passed by value, so only its copy goes up. `$away` is a reference, so the change is seen outside.'

- slug: count-visitors
  format: blank
  title: Keep counting
  prompt: Type the keyword that makes the turnstile remember its count.
  code: |
    <?php
    function countVisitor(): int
    {
        ___ $visitorCount = 0;
        $visitorCount++;
        return $visitorCount;
    }

    countVisitor();
    countVisitor();
    echo countVisitor();
  blanks: [[static]]
  output: '3'
  hint: The variable should stay local, yet be set to 0 only once.
  explanation: A `static` variable gets its starting value on the first call and keeps whatever it holds after that.

- slug: fix-top-up
  format: fix
  title: The top-up that vanishes
  prompt: |
    Make the top-up reach the travel card.

    `addCredit($balance, $amount)` should change the variable that is passed as its first argument. The balance can never go above 100. The function returns nothing.
  cases:
    - { name: One top-up, call: "$card = 5;\naddCredit($card, 20);\necho $card;", output: '25' }
    - { name: Two top-ups, call: "$card = 0;\naddCredit($card, 10);\naddCredit($card, 30);\necho $card;", output: '40' }
    - { name: At the limit, call: "$card = 95;\naddCredit($card, 20);\necho $card;", output: '100' }
  hint: The sum is right, but it is being done on a copy.
  explanation: With `int &$balance`, the parameter is another name for the caller's variable. `$amount` stays a copy, so a plain number can be passed for it.

- slug: track-record
  format: write
  title: The best jump so far
  prompt: |
    Write a function that remembers a record.

    `recordJump($length)` is called once for each long jump, with its length in centimetres (0 for a foul). It returns the longest length that it has been given so far, this one included. Use a `static` variable.

    It will remember your own calls too, so remove those before you check.
  require: [{ any: [static], message: Keep the record in a `static` variable. }]
  cases:
    - { name: The first jump, call: 'echo recordJump(512);', output: '512' }
    - { name: A shorter jump follows, call: "recordJump(604);\necho recordJump(580);", output: '604' }
    - { name: A record and then a foul, call: "recordJump(455);\nrecordJump(630);\necho recordJump(0);", output: '630' }
    - { name: Only a foul, call: 'echo recordJump(0);', output: '0' }
  hint: What is the record before anyone has jumped? Update it before you return it.
  explanation: '`static $longest = 0;` sets the record once. Each call then stores the larger of the record and the new jump.'
