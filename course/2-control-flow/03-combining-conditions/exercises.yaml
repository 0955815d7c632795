- slug: outside-the-range
  format: choice
  title: Too cold or too warm
  prompt: |
    Which condition should sound the alarm?

    A medicine fridge is safe from 2 to 8 degrees, including both. The temperature is in `$temp`.
  options:
    - { text: '`$temp < 2 || $temp > 8`', correct: true }
    - { text: '`$temp < 2 && $temp > 8`', feedback: 'No number is below 2 and above 8 at once, so this alarm never sounds.' }
    - { text: '`$temp <= 2 || $temp >= 8`', feedback: 'This also sounds at exactly 2 and 8, which are safe.' }
    - { text: '`$temp >= 2 || $temp <= 8`', feedback: 'Every number passes at least one of these tests, so it never stops.' }
  hint: Try 1, 2 and 5 in each condition.
  explanation: There are two ways to be outside a range, and either one is enough, so they are joined with `||`.

- slug: water-the-lawn
  format: blank
  title: Water the lawn
  prompt: |
    Type the two missing operators.

    The sprinkler runs only when the soil is dry and it is not raining.
  code: |
    <?php
    $isDry = true;
    $isRaining = true;
    if ($isDry ___ ___$isRaining) {
        echo "Sprinkler on";
    } else {
        echo "Sprinkler off";
    }
  blanks: [['&&', and], ['!']]
  output: Sprinkler off
  hint: Both parts of the rule must hold, and the second is the opposite of what the variable says.
  explanation: '`!$isRaining` is false in the rain, and `&&` needs both sides, so the sprinkler stays off.'

- slug: fix-cinema-door
  format: fix
  title: In without a ticket
  prompt: |
    Stop people slipping into the cinema for free.

    `$hasTicket`, `$age` and `$hasAdult` are set for you. Everyone needs a ticket. They must also be at least 12 or have an adult with them. Print `Come in` or `Sorry`.
  cases:
    - { name: Twelve and alone, given: $hasTicket = true; $age = 12; $hasAdult = false;, output: Come in }
    - { name: Eleven and alone, given: $hasTicket = true; $age = 11; $hasAdult = false;, output: Sorry }
    - { name: With an adult, given: $hasTicket = true; $age = 7; $hasAdult = true;, output: Come in }
    - { name: An adult but no ticket, given: $hasTicket = false; $age = 7; $hasAdult = true;, output: Sorry }
    - { name: Old enough but no ticket, given: $hasTicket = false; $age = 30; $hasAdult = false;, output: Sorry }
  hint: Which operator does PHP apply first, and which two tests belong together?
  explanation: '`&&` is applied before `||`, so having an adult was enough by itself. Brackets round the two alternatives make the ticket apply to both.'

- slug: username-rules
  format: write
  title: Pick a username
  prompt: |
    Decide whether a username is allowed.

    The string `$name` is set for you. It must have from 3 to 8 characters, including both, and must not be exactly `admin`. An accented letter counts as one character. Print `Allowed` or `Refused`.
  cases:
    - { name: Too short, given: '$name = "jo";', output: Refused }
    - { name: Three characters, given: '$name = "ife";', output: Allowed }
    - { name: Eight with an accent, given: '$name = "benjamín";', output: Allowed }
    - { name: Nine characters, given: '$name = "aleksandr";', output: Refused }
    - { name: The reserved name, given: '$name = "admin";', output: Refused }
  hint: Store the number of characters first. Three things must then be true at once.
  explanation: '`mb_strlen()` counts characters where `strlen()` counts bytes. Two comparisons cover the range, and a third rules out the reserved name.'
