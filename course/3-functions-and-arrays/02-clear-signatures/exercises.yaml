- slug: skip-a-default
  format: choice
  title: Skip a default
  prompt: What does this script print?
  code: |
    <?php
    function printOrder(
        string $size = "small",
        string $drink = "tea"
    ): void {
        echo "$size $drink";
    }

    printOrder(drink: "mocha");
  options:
    - { output: small mocha, correct: true }
    - { output: mocha tea, feedback: 'An unnamed argument would fill the first parameter, but this one is named.' }
    - { output: small tea, feedback: A default is used only when the call gives no value for that parameter. }
    - { text: An error about a missing argument, feedback: '`$size` has a default, so it can be left out.' }
  hint: Work out each parameter separately. Did the call give it a value?
  explanation: The name sends "mocha" to `$drink`. Nothing is passed for `$size`, so it keeps its default.

- slug: choose-the-types
  format: blank
  title: Choose the types
  prompt: Complete the signature of the discount look-up.
  code: |
    <?php
    declare(strict_types=1);

    function findDiscount(___ $code): ___
    {
        return $code === "MAY" ? 15 : null;
    }

    var_dump(findDiscount("MAY"));
    var_dump(findDiscount("JUNE"));
  blanks: [[string], ['?int']]
  wrongChips: [int, void, bool]
  output: "int(15)\nNULL"
  hint: Look at what the calls pass in, and at both values that can come back.
  explanation: The code is a `string`. The result is a whole number or `null`, which is written `?int`.

- slug: fix-midpoint
  format: fix
  title: The lost half
  prompt: |
    Repair the signature of `getMidpoint()`.

    It returns the temperature halfway between two readings. The sum is right, but the types are not: both readings and the result can have decimals. Declare them as `float`.
  require:
    - { any: ['getMidpoint(float'], message: Declare the first reading as `float`. }
    - { any: [', float'], message: Declare the second reading as `float`. }
    - { any: ['): float'], message: Declare the return type as `float`. }
  cases:
    - { name: A half degree, call: 'echo getMidpoint(18, 21);', output: '19.5' }
    - { name: Decimal readings, call: 'echo getMidpoint(2.5, 3.75);', output: '3.125' }
    - { name: Below freezing, call: 'echo getMidpoint(-4.5, 0.5);', output: '-2' }
  hint: Decimals can be lost on the way in as well as on the way out.
  explanation: All three types become `float`. Whole numbers still work, because an int is always accepted where a float is declared.

- slug: format-weight
  format: write
  title: Optional extras
  prompt: |
    Write `formatWeight()`, with two defaults.

    Its parameters are, in order:

    - `float $amount`, which is under 1000
    - `string $unit`, by default `"kg"`
    - `int $decimals`, by default 1

    Return the amount with that many decimal places, a space and the unit. `formatWeight(2.48)` gives `2.5 kg`.
  cases:
    - { name: Both defaults, call: 'echo formatWeight(2.48);', output: 2.5 kg }
    - { name: Another unit, call: 'echo formatWeight(7, "lb");', output: 7.0 lb }
    - { name: Named decimals, call: 'echo formatWeight(0.5, decimals: 3);', output: 0.500 kg }
    - { name: Everything named, call: "var_dump(formatWeight(\n    unit: \"g\", decimals: 0, amount: 80\n));", output: 'string(4) "80 g"' }
  hint: The calls use your parameters' names, so spell them as the prompt does. `number_format()` can do the rounding.
  explanation: Each default follows an `=` in the signature. Because callers can name arguments, a parameter's name is part of what a function promises.
