- slug: gate-change
  format: choice
  title: A change of gate
  prompt: What does this script print?
  code: |
    <?php
    $gate = 7;
    $ticket = $gate;
    $gate = 12;
    echo $ticket;
  options:
    - output: '7'
      correct: true
    - output: '12'
      feedback: Line 3 copied the value once. Later changes to `$gate` do not reach `$ticket`.
    - output: $gate
      feedback: An assignment stores the value of `$gate`, never its name.
    - output: '712'
      feedback: A variable holds one value at a time, and assignments print nothing.
  hint: Go down the lines one by one, noting what each variable holds.
  explanation: When line 3 runs, `$gate` holds 7, so 7 is copied into `$ticket`. Line 4 changes only `$gate`.

- slug: store-a-city
  format: blank
  title: Store it, then print it
  prompt: |
    Store the city and print it.

    The output should be `Next stop: Lagos`.
  code: |
    <?php
    $city ___ "Lagos";
    echo "Next stop: ", ___;
  blanks: [['='], [$city]]
  wrongChips: [':', city, $City]
  output: 'Next stop: Lagos'
  hint: A variable must be written in exactly the same way each time you use it.
  explanation: The `=` stores the text in `$city`. To read it back you need the dollar sign and the same small letters.

- slug: fix-parcel-note
  format: fix
  title: The missing locker
  prompt: |
    Repair the parcel message.

    `$firstName` and `$locker` are already set for you, as shown above the editor. Don't assign them yourself: each test runs your script with different values.

    For Noor and locker 14, it should print:

    ```text
    Hi Noor
    Locker 14
    ```
  cases:
    - name: Noor's parcel
      given: |-
        $firstName = "Noor";
        $locker = 14;
      output: "Hi Noor\nLocker 14"
    - name: Another customer
      given: |-
        $firstName = "Diego";
        $locker = 3;
      output: "Hi Diego\nLocker 3"
    - name: A name with a space
      given: |-
        $firstName = "Ji Woo";
        $locker = 120;
      output: "Hi Ji Woo\nLocker 120"
  hint: Compare both names in the script, character by character, with the ones above the editor.
  explanation: PHP treats `$firstname` as a different variable from `$firstName`, and `locker` without a dollar sign is not a variable at all.

- slug: swap-shifts
  format: write
  title: Swap two shifts
  prompt: |
    Swap the values of two variables.

    `$early` and `$late` hold the names of two nurses who are trading shifts. Make each variable hold the other's name. You may add a variable of your own.

    Print nothing yourself. After your script, each test prints both variables.
  cases:
    - name: Ines and Kofi
      given: |-
        $early = "Ines";
        $late = "Kofi";
      after: echo $early, " then ", $late;
      output: Kofi then Ines
    - name: Yuki and Omar
      given: |-
        $early = "Yuki";
        $late = "Omar";
      after: echo $early, " then ", $late;
      output: Omar then Yuki
    - name: One nurse on both shifts
      given: |-
        $early = "Sam";
        $late = "Sam";
      after: echo $early, " then ", $late;
      output: Sam then Sam
  hint: As soon as you assign to `$early`, its old value is gone. Where could you keep it first?
  explanation: A swap takes three assignments. Copy one value into a spare variable, overwrite it with the other, then move the saved value into the second variable.
