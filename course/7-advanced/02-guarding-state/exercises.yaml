- slug: unused-copy
  format: choice
  title: A longer loan
  prompt: What does this script print?
  code: |
    <?php
    readonly class Loan
    {
        public function __construct(
            public int $days,
        ) {}

        public function withDays(int $n): Loan
        {
            return clone($this, ['days' => $n]);
        }
    }
    $loan = new Loan(14);
    $loan->withDays(28);
    echo $loan->days;
  options:
    - output: '14'
      correct: true
    - output: '28'
      feedback: The change was made to a copy, and nothing stored that copy.
    - text: An error about a readonly property
      feedback: A class may set its own readonly properties on a copy as it clones it.
  hint: What happens to the value that `withDays()` returns?
  explanation: A `with` method leaves its object alone and returns a new one. To keep the change, write `$loan = $loan->withDays(28);`.

- slug: guard-the-score
  format: blank
  title: Guard the score
  prompt: Let only the class change `$goals`, and work out `$label` on each read.
  code: |
    <?php
    class Score
    {
        public ___ int $goals = 0;
        public string $label {
            ___ => "Goals: $this->goals";
        }

        public function addGoal(): void
        {
            $this->goals++;
        }
    }
    $score = new Score();
    $score->addGoal();
    echo $score->label;
  blanks: [['private(set)'], [get]]
  wrongChips: [readonly, set, private]
  output: 'Goals: 1'
  hint: The number of goals has to change more than once.
  explanation: '`private(set)` keeps writing inside the class without limiting it to one assignment. A `get` hook runs on every read, so the label is always current.'

- slug: fix-stale-area
  format: fix
  title: An area out of date
  prompt: |
    Keep a rug's area correct.

    `$area` is worked out once, so it goes wrong when a side changes. Give it a `get` hook that returns the width times the length.
  cases:
    - name: As made
      call: |
        $rug = new Rug(2, 3);
        echo $rug->area;
      output: '6'
    - name: Made wider
      call: |
        $rug = new Rug(2, 3);
        $rug->width = 4;
        echo $rug->area;
      output: '12'
    - name: Cut shorter
      call: |
        $rug = new Rug(5, 8);
        $rug->length = 1;
        echo $rug->area;
      output: '5'
  hint: Hooks go in braces after the property's name. Once nothing is stored, the constructor has nothing to assign.
  explanation: A virtual property is calculated when it is read, so there is no stored value to go stale. It cannot be assigned, which is why the constructor's line has to go.

- slug: scale-a-recipe
  format: write
  title: Cook for more
  prompt: |
    Return a scaled copy of a recipe.

    Complete `withServings()`. It returns a new `Recipe` with the same name and `$n` servings, and leaves the original alone.

    Scale `$grams` in proportion, rounding the result down: 300 g for 4 becomes 450 g for 6. Cause no warning or deprecation message.
  noWarnings: true
  cases:
    - name: Four to six
      call: |
        $old = new Recipe('Dal', 4, 300);
        $new = $old->withServings(6);
        echo "$new->name $new->servings ";
        echo $new->grams;
      output: Dal 6 450
    - name: The original is kept
      call: |
        $old = new Recipe('Pho', 2, 200);
        $new = $old->withServings(1);
        echo "$old->grams $new->grams";
      output: '200 100'
    - name: Rounds down at the end
      call: |
        $old = new Recipe('Paella', 3, 500);
        echo $old->withServings(4)->grams;
      output: '666'
  hint: Two properties change in the copy. Multiply before you divide, so that you round only once.
  explanation: '`clone($this, [...])` copies the name and replaces the other two properties. `new Recipe(...)` with all three arguments works too, and also runs on PHP 8.2.'
