- slug: whose-method
  format: choice
  title: Whose method runs?
  prompt: What does this script print?
  code: |
    <?php
    class Train
    {
        protected function getStops(): int
        {
            return 12;
        }

        public function getLabel(): string
        {
            return $this->getStops() . ' stops';
        }
    }
    class Express extends Train
    {
        protected function getStops(): int
        {
            return 3;
        }
    }
    $train = new Express();
    echo $train->getLabel();
  options:
    - output: '3 stops'
      correct: true
    - output: '12 stops'
      feedback: '`$this` is still an `Express`, even inside a method that was written in `Train`.'
    - text: An error, as `Express` has no `getLabel()`
      feedback: It inherits that method from its parent.
  hint: Which class does `$this` belong to while `getLabel()` runs?
  explanation: PHP looks for a public or protected method in the object's own class first. That is how a parent's code can use a step that a child has replaced.

- slug: add-oat-milk
  format: blank
  title: Add oat milk
  prompt: Charge 40 cents on top of the usual price.
  code: |
    <?php
    class Latte
    {
        public function getCents(): int
        {
            return 320;
        }
    }
    class OatLatte ___ Latte
    {
        public function getCents(): int
        {
            return ___::getCents() + 40;
        }
    }
    $drink = new OatLatte();
    echo $drink->getCents();
  blanks: [[extends], [parent]]
  wrongChips: [implements, super, inherits]
  output: '360'
  hint: '`Latte` is a class with working code, not a list of promises.'
  explanation: '`extends` makes `OatLatte` a child of `Latte`, and `parent::getCents()` runs the overridden method to get the usual price.'

- slug: fix-half-built
  format: fix
  title: A half-built audiobook
  prompt: |
    Finish building the audiobook.

    Reading an `Audiobook`'s title causes an error. Have its constructor call the parent's constructor, which tidies the title and stores it.
  require:
    - any: ['parent::__construct', 'Book::__construct']
      message: Call the parent's constructor instead of repeating its work.
  cases:
    - name: The title
      call: |
        $book = new Audiobook('Emma', 960);
        echo $book->title;
      output: Emma
    - name: A title with stray spaces
      call: |
        $book = new Audiobook(' Kindred ', 655);
        echo "[$book->title]";
      output: '[Kindred]'
    - name: Both properties
      call: |
        $book = new Audiobook('Dracula', 930);
        echo "$book->title $book->minutes";
      output: Dracula 930
  hint: The child receives `$title` and then does nothing with it. The constructor is a method, and can be reached like any other that was overridden.
  explanation: '`parent::__construct($title)` lets the parent set up its own part of the object, so its rules apply to every child.'

- slug: over-the-limit
  format: write
  title: Name the failure
  prompt: |
    Throw an exception of your own.

    Declare `TooHeavy` as a child of `RuntimeException`. Then complete `checkBag()`. It does nothing for a bag of 23 kg or less. Otherwise it throws `TooHeavy` with the excess as its message. For 25 kg:

    ```text
    2 kg over
    ```
  cases:
    - name: Two kilos over
      call: |
        try {
            checkBag(25);
        } catch (TooHeavy $error) {
            echo $error->getMessage();
        }
      output: '2 kg over'
    - name: Exactly at the limit
      call: |
        checkBag(23);
        echo 'Checked in';
      output: Checked in
    - name: Caught by its parent's name
      call: |
        try {
            checkBag(40);
        } catch (RuntimeException $error) {
            echo $error->getMessage();
        }
      output: '17 kg over'
  hint: The new class needs nothing between its braces. It inherits a constructor that takes the message.
  explanation: One line gives the failure a name. Callers can catch `TooHeavy` to offer an excess fee, while general handlers still see a `RuntimeException`.
