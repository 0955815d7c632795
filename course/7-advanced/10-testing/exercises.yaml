- slug: telling-test
  format: choice
  title: The test that tells
  prompt: |
    Which test would expose the bug?

    Delivery should be free for orders of 50 or more.
  code: |
    <?php
    function getDelivery(int $total): int
    {
        return $total > 50 ? 0 : 4;
    }
  options:
    - text: '`assertSame(0, getDelivery(50))`'
      correct: true
    - text: '`assertSame(0, getDelivery(500))`'
      feedback: Far above the boundary, `>` and `>=` agree, so this passes.
    - text: '`assertSame(4, getDelivery(49))`'
      feedback: This is worth having, but the code gets 49 right.
    - text: '`assertSame(4, getDelivery(50))`'
      feedback: This copies what the code does instead of what the rule says, so it passes and hides the bug.
  hint: Find a total for which the rule and the code disagree.
  explanation: They differ only at exactly 50. Take the expected value from the rule, and the test fails until `>` becomes `>=`.

- slug: strict-assertion
  format: blank
  title: An assertion with teeth
  prompt: Make the assertion reject a value of the wrong type.
  code: |
    <?php
    function assertSame($expected, $actual)
    {
        if ($expected ___ $actual) {
            ___ new Exception('FAIL');
        }
    }
    try {
        assertSame(5, '5');
        echo 'PASS';
    } catch (Exception $error) {
        echo $error->getMessage();
    }
  blanks: [['!=='], [throw]]
  output: FAIL
  hint: The comparison must not convert either side. Then the failure has to reach the `catch`.
  explanation: '`!==` sees that an int and a string differ, where `!=` would call them equal. `throw` ends the test there and tells the runner why.'

- slug: fix-analyser-finding
  format: fix
  title: Act on a finding
  prompt: |
    Fix the bug that PHPStan found.

    ```text
    Cannot access property $name
    on Coach|null.
    ```

    `getCoachName()` should return `Nobody` for a team with no coach, and must cause no warning.
  noWarnings: true
  cases:
    - name: The juniors
      call: |
        echo getCoachName('juniors');
      output: Amara
    - name: The seniors
      call: |
        echo getCoachName('seniors');
      output: Piotr
    - name: A team with no coach
      call: |
        echo getCoachName('veterans');
      output: Nobody
  hint: Read the return type of `findCoach()`. Its caller allows for only one of the two possibilities.
  explanation: '`?Coach` told the analyser that null was possible, so it found this crash without running anything. `$coach->name ?? ''Nobody''` covers it, as does an `if`.'

- slug: fake-gateway
  format: write
  title: Fake a card payment
  prompt: |
    Write a fake for testing a checkout.

    Complete `FakeGateway`. Its `billCard()` adds every amount that it is asked for to a public array, `$attempts`, which starts empty. It returns `true` for up to 5000 cents, and `false` for more, so that tests can try a declined card.
  cases:
    - name: An accepted payment
      call: |
        $fake = new FakeGateway();
        echo payOrder($fake, 5000);
      output: Paid
    - name: A declined payment
      call: |
        $fake = new FakeGateway();
        echo payOrder($fake, 5001);
      output: Declined
    - name: Every attempt is recorded
      call: |
        $fake = new FakeGateway();
        payOrder($fake, 1200);
        payOrder($fake, 9000);
        echo json_encode($fake->attempts);
      output: '[1200,9000]'
    - name: A free order charges nothing
      call: |
        $fake = new FakeGateway();
        payOrder($fake, 0);
        echo json_encode($fake->attempts);
      output: '[]'
  hint: Copy the method's signature from the interface. Record the amount before you decide on the answer.
  explanation: The fake lets a test choose the bank's answer and inspect what was asked of it. `payOrder()` cannot tell it from the real gateway, and no money moves.

- slug: catch-the-bugs
  format: write
  title: Catch four bugs
  prompt: |
    Write tests that tell good code from bad.

    A quiz score is valid from 0 to 10, both included. `checkRule()` receives a function that takes an int and claims to apply that rule. Call it with well-chosen scores. Return `true` if all of its answers are right, and `false` if any is wrong.
  cases:
    - name: A correct rule
      call: |
        var_dump(checkRule(
            fn($n) => $n >= 0 && $n <= 10,
        ));
      output: bool(true)
    - name: Rejects zero
      call: |
        var_dump(checkRule(
            fn($n) => $n > 0 && $n <= 10,
        ));
      output: bool(false)
    - name: Rejects full marks
      call: |
        var_dump(checkRule(
            fn($n) => $n >= 0 && $n < 10,
        ));
      output: bool(false)
    - name: Accepts too high a score
      call: |
        var_dump(checkRule(
            fn($n) => $n >= 0 && $n <= 11,
        ));
      output: bool(false)
    - name: Accepts too low a score
      call: |
        var_dump(checkRule(
            fn($n) => $n >= -1 && $n <= 10,
        ));
      output: bool(false)
  hint: There are two boundaries, and each has two sides.
  explanation: The scores -1, 0, 10 and 11 catch all four bugs. A comfortable value such as 5 would have caught none of them.
