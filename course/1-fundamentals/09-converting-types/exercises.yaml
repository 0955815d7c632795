- slug: cast-and-add
  format: choice
  title: Cast, then add
  prompt: What does this script print?
  code: |
    <?php
    $laps = (int) "6.8";
    echo $laps + "2";
  options:
    - output: '8'
      correct: true
    - output: '9'
      feedback: A cast to int cuts off the fraction. It never rounds up.
    - output: '62'
      feedback: Joining is the job of the dot. A plus sign turns `"2"` into a number and adds it.
    - output: '8.8'
      feedback: An int has no fraction, so the .8 is gone before the sum begins.
  hint: Settle what `$laps` holds first. Then ask what type a plus sign wants.
  explanation: The cast gives 6. Because `"2"` is a numeric string, PHP converts it for the sum, and 6 + 2 is 8.

- slug: two-casts
  format: blank
  title: Type the casts
  prompt: |
    Complete the two casts.

    The script should print:

    ```text
    float(1.82)
    string(2) "44"
    ```
  code: |
    <?php
    $height = (___) "1.82 m";
    $shoeSize = (___) 44;
    var_dump($height, $shoeSize);
  blanks: [[float], [string]]
  output: |
    float(1.82)
    string(2) "44"
  hint: The height must keep its fraction, and the shoe size must end up as text.
  explanation: The `(float)` cast reads the number at the front and stops at the space. `(string)` turns 44 into two characters.

- slug: fix-donation
  format: fix
  title: The shrinking donation
  prompt: |
    Stop the donation from losing cents.

    `$amount` is set for you, as text such as `"12.50"`. Convert it to the exact number of cents, as an int, and keep the `var_dump()`. For `"12.50"`, it should print:

    ```text
    int(1250)
    ```
  cases:
    - { name: Twelve and a half, given: '$amount = "12.50";', output: int(1250) }
    - { name: No decimal point, given: '$amount = "20";', output: int(2000) }
    - { name: A float that falls short, given: '$amount = "4.35";', output: int(435) }
    - { name: A few cents, given: '$amount = "0.07";', output: int(7) }
  hint: The cast happens too early. Once you have moved it, remember that a float can land just below a whole number.
  explanation: Multiply while the fraction is still there, let `round()` remove the tiny float error, and cast to int last.

- slug: luggage-weight
  format: write
  title: Weigh the luggage
  prompt: |
    Add up two readings from a scale.

    `$bag` and `$box` are set for you, as text. Each has a weight in kilograms at the front, and any words may follow it. A reading with no number, such as `"none"`, counts as 0.

    Print the total without causing a warning. For `"18.5 kg"` and `"4kg"`:

    ```text
    22.5 kg
    ```
  noWarnings: true
  cases:
    - name: A bag and a box
      given: |-
        $bag = "18.5 kg";
        $box = "4kg";
      output: 22.5 kg
    - name: Fractions that make a whole
      given: |-
        $bag = "7.25 kg";
        $box = "0.75 kg";
      output: 8 kg
    - name: No box
      given: |-
        $bag = " 23 kilos";
        $box = "none";
      output: 23 kg
  hint: PHP warns when it has to convert text like this by itself, but not when you ask. Choose a type that keeps fractions.
  explanation: Casting each reading with `(float)` takes the number at the front and drops the unit. Each value needs its own cast, before the addition.
