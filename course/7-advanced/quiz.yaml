- slug: object-as-argument
  format: choice
  lesson: own-classes
  prompt: What does this script print?
  code: |
    <?php
    class Tank
    {
        public int $litres = 10;
    }
    function fillTank(Tank $tank): void
    {
        $tank->litres = 50;
    }
    $mine = new Tank();
    fillTank($mine);
    echo $mine->litres;
  options:
    - output: '50'
      correct: true
    - output: '10'
      feedback: Passing an object does not copy it. The function changed the same tank.
    - output: '60'
      feedback: The function assigns 50. It does not add it.
  explanation: The parameter is another name for the same object, so no `&` is needed for the change to show outside.

- slug: promote-a-parameter
  format: blank
  lesson: own-classes
  prompt: Turn the parameter into a property that the last line can read.
  code: |
    <?php
    class Island
    {
        public function __construct(
            ___ string $name,
        ) {}
    }
    $island = new Island('Skye');
    echo $island->name;
  blanks: [[public]]
  wrongChips: [private, var, static]
  output: Skye
  explanation: A visibility keyword promotes the parameter. `private` would promote it too, but would hide it from code outside the class.

- slug: choose-a-guard
  format: choice
  lesson: guarding-state
  prompt: |
    Which declaration fits?

    Anyone may read an account's balance. Only the account's methods may change it, and they do so often.
  options:
    - text: '`public private(set) int $balance`'
      correct: true
    - text: '`public readonly int $balance`'
      feedback: After its first assignment, not even the class could change it.
    - text: '`private int $balance`'
      feedback: Outside code could not read it without a getter.
    - text: '`public int $balance`'
      feedback: Any code could then write to it.
  explanation: '`private(set)`, from PHP 8.4, limits who may write without limiting how often.'

- slug: set-hook-result
  format: choice
  lesson: guarding-state
  prompt: What does this script print?
  code: |
    <?php
    class Speaker
    {
        public int $volume = 5 {
            set => min($value, 10);
        }
    }
    $speaker = new Speaker();
    $speaker->volume = 14;
    echo $speaker->volume;
  options:
    - output: '10'
      correct: true
    - output: '14'
      feedback: The assignment goes through the hook, even though the property is public.
    - output: '5'
      feedback: The hook does not refuse the value. Its result is stored.
  explanation: A short `set` hook stores the result of its expression, here the smaller of 14 and 10.

- slug: from-unknown
  format: choice
  lesson: static-and-enums
  prompt: What happens when this runs?
  code: |
    <?php
    enum Floor: int
    {
        case Ground = 0;
        case First = 1;
    }
    var_dump(Floor::from(7));
  fails: true
  options:
    - text: It throws a `ValueError`
      correct: true
    - text: It prints `NULL`
      feedback: That is what `tryFrom()` would give.
    - text: It falls back to `Floor::Ground`
      feedback: An enum has no default case.
  explanation: '`from()` insists on a known value. For input that may be wrong, use `tryFrom()` and check for null.'

- slug: no-this-in-static
  format: choice
  lesson: static-and-enums
  prompt: What can a static method never use?
  options:
    - text: '`$this`'
      correct: true
    - text: '`self::`'
      feedback: '`self` names the class, which is what a static method belongs to.'
    - text: '`new`'
      feedback: Static methods often build and return an object.
    - text: A private constant
      feedback: It is inside the class, so private members are open to it.
  explanation: A static method is called on the class, so there is no current object for `$this` to be.

- slug: why-inject
  format: choice
  lesson: interfaces
  prompt: Why pass a `Mailer` to a constructor instead of creating one inside the class?
  options:
    - text: The caller can choose which mailer is used
      correct: true
    - text: PHP does not allow `new` inside a constructor
      feedback: It does. The trouble is that the choice is then fixed.
    - text: The class gets its own private copy of the mailer
      feedback: Objects are not copied when they are passed.
  explanation: With the dependency injected, the live site passes a real mailer and a test passes a fake, and the class stays the same.

- slug: check-the-type
  format: blank
  lesson: interfaces
  prompt: Ask whether the object has the interface's type.
  code: |
    <?php
    interface Fragile {}
    class Vase implements Fragile {}

    $item = new Vase();
    if ($item ___ Fragile) {
        echo 'Wrap it well';
    }
  blanks: [[instanceof]]
  wrongChips: [implements, '===', extends]
  output: Wrap it well
  explanation: '`implements` belongs in a class''s declaration. `instanceof` asks about an object while the script runs.'

- slug: who-sees-protected
  format: choice
  lesson: inheritance
  prompt: Which code can use a `protected` property?
  options:
    - text: The class and its children
      correct: true
    - text: Only the class that declares it
      feedback: That describes `private`.
    - text: Any code in the same file
      feedback: Visibility in PHP follows classes, never files.
    - text: Any code, but only for reading
      feedback: That describes `private(set)` or `readonly`.
  explanation: '`protected` opens a member to the class''s family and keeps it closed to everything else.'

- slug: first-catch-wins
  format: choice
  lesson: inheritance
  prompt: What does this script print?
  code: |
    <?php
    class SoldOut extends RuntimeException {}

    try {
        throw new SoldOut();
    } catch (RuntimeException $error) {
        echo 'General';
    } catch (SoldOut $error) {
        echo 'Sold out';
    }
  options:
    - output: General
      correct: true
    - output: Sold out
      feedback: PHP takes the first block that fits, not the closest match.
    - output: GeneralSold out
      feedback: Only one `catch` block runs for an exception.
  explanation: A `SoldOut` is also a `RuntimeException`, so the first block takes it. Put child classes before their parents.

- slug: class-beats-trait
  format: choice
  lesson: traits-and-magic
  prompt: A class uses a trait, and both declare `getTitle()`. What happens?
  options:
    - text: The class's own method is used
      correct: true
    - text: The trait's method replaces the class's
      feedback: A trait's method replaces an inherited one, but never the class's own.
    - text: PHP stops with a fatal error
      feedback: That happens when two traits clash and the class does not settle it.
  explanation: A method written in the class wins over one that a trait supplies.

- slug: get-only-missing
  format: choice
  lesson: traits-and-magic
  prompt: What does this script print?
  code: |
    <?php
    class Plant
    {
        public string $name = 'Fern';

        public function __get(string $key)
        {
            return "no $key";
        }
    }
    $plant = new Plant();
    echo "$plant->name, $plant->flower";
  options:
    - output: Fern, no flower
      correct: true
    - output: no name, no flower
      feedback: '`__get` is not called for a property that exists and is visible.'
    - output: Fern, no key
      feedback: '`$key` holds the name of the property that was asked for.'
  explanation: PHP reads `name` directly, and turns to `__get` only for the missing `flower`.

- slug: what-use-does
  format: choice
  lesson: namespaces-and-composer
  prompt: What does `use App\Mail\Sender;` do at the top of a file?
  options:
    - text: Lets that file write `Sender` for short
      correct: true
    - text: Loads the file that declares the class at once
      feedback: Loading is the job of `require` or an autoloader, when the class is first needed.
    - text: Shortens the name for the whole project
      feedback: An import applies only to the file that it is in.
  explanation: '`use` gives a short name to a full one, within a single file, and does nothing more.'

- slug: same-versions
  format: choice
  lesson: namespaces-and-composer
  prompt: Which command gives a server the exact package versions that you tested?
  options:
    - text: '`composer install`'
      correct: true
    - text: '`composer update`'
      feedback: This looks for newer versions and rewrites the lock file.
    - text: '`composer require`'
      feedback: This adds a package to the project.
  explanation: '`composer install` follows `composer.lock`, which is why that file belongs in version control.'

- slug: return-in-generator
  format: choice
  lesson: generators
  prompt: What does this script print?
  code: |
    <?php
    function listFloors(): Generator
    {
        yield 1;
        yield 2;
        return 3;
    }
    foreach (listFloors() as $floor) {
        echo $floor;
    }
  options:
    - output: '12'
      correct: true
    - output: '123'
      feedback: '`return` ends the series. Its value is not handed to the loop.'
    - output: '3'
      feedback: The loop receives what is yielded, not what is returned.
    - output: '1'
      feedback: '`yield` only pauses the function. The loop asks it to carry on.'
  explanation: Only yielded values reach `foreach`. In a generator, `return` means that there are no more.

- slug: accept-both
  format: blank
  lesson: generators
  prompt: Choose a type that accepts both arguments.
  code: |
    <?php
    function printAll(___ $words): void
    {
        foreach ($words as $word) {
            echo $word;
        }
    }
    function makeWords(): Generator
    {
        yield 'light';
    }
    printAll(['moon']);
    printAll(makeWords());
  blanks: [[iterable]]
  wrongChips: [array, Generator, callable]
  output: moonlight
  explanation: A generator is not an array, and an array is not a generator. `iterable` covers both.

- slug: which-attribute
  format: choice
  lesson: attributes
  prompt: Which attribute warns a caller who ignores a method's result?
  options:
    - text: '`#[\NoDiscard]`'
      correct: true
    - text: '`#[\Override]`'
      feedback: This checks that a parent or an interface has a method of the same name.
    - text: '`#[\Deprecated]`'
      feedback: This reports every call, whether or not the result is used.
    - text: '`#[\Attribute]`'
      feedback: This marks a class as one that can be used as an attribute.
  explanation: '`#[\NoDiscard]`, from PHP 8.5, suits methods that return a changed copy, where dropping the result is nearly always a bug.'

- slug: when-attribute-is-built
  format: choice
  lesson: attributes
  prompt: When does the constructor of your own attribute class run?
  options:
    - text: When code calls `newInstance()`
      correct: true
    - text: When the labelled method is called
      feedback: Calling a method does not touch its attributes.
    - text: When code calls `getAttributes()`
      feedback: That returns descriptions of the labels, without building them.
    - text: As soon as PHP loads the file
      feedback: PHP only notes the label's name and arguments.
  explanation: An attribute stays a description until Reflection's `newInstance()` makes an object from it.

- slug: phpdoc-at-run-time
  format: choice
  lesson: testing
  prompt: What happens when this runs?
  code: |
    <?php
    /** @param list<int> $ids */
    function countIds(array $ids): int
    {
        return count($ids);
    }
    echo countIds(['a', 'b']);
  options:
    - output: '2'
      correct: true
    - output: '0'
      feedback: A PHPDoc type filters nothing out of the array.
    - text: It throws a `TypeError`
      feedback: PHP checks only the `array` type. To PHP, the rest is a comment.
  explanation: PHPDoc is for people, editors and analysers. PHPStan would report this call, but PHP runs it.

- slug: read-a-failure
  format: choice
  lesson: testing
  prompt: |
    What does this PHPUnit failure tell you?

    ```text
    Failed asserting that '40' is
    identical to 40.
    ```
  options:
    - text: The code gave a string where an int was expected
      correct: true
    - text: The code gave an int where a string was expected
      feedback: The message names the actual value first, and that one has quotes.
    - text: The code threw an exception before it could return anything
      feedback: It returned a value, which the assertion then compared.
  explanation: '`assertSame()` compares types as well as values. The actual result, `''40''`, probably needs a cast.'

- slug: silent-change
  format: choice
  lesson: upgrading
  prompt: This printed `Free` on PHP 7. What does it print on PHP 8.5?
  code: |
    <?php
    $price = 'ask us';
    echo $price == 0 ? 'Free' : 'Not free';
  options:
    - output: Not free
      correct: true
    - output: Free
      feedback: Since PHP 8.0, text that is not a number no longer equals 0.
    - text: '`Free`, with a deprecation message'
      feedback: The comparison changed with no message, which makes it easy to miss.
  explanation: Some changes never appear in a log. Tests of the pages that matter are how you find them.

- slug: when-to-rehash
  format: choice
  lesson: upgrading
  prompt: When can a site replace an MD5 hash with `password_hash()` of the real password?
  options:
    - text: When that member signs in correctly
      correct: true
    - text: In a migration that decodes every old hash
      feedback: A hash cannot be decoded. The site does not know the passwords.
    - text: Whenever anyone tries to sign in as that member
      feedback: A wrong guess would then become the new password.
  explanation: A successful sign-in is the moment when the site holds the password and knows that it is right.

- slug: live-error-settings
  format: choice
  lesson: going-live
  prompt: How should a live site treat PHP's errors?
  options:
    - text: Log them, and do not display them
      correct: true
    - text: Display them, so that visitors can report them
      feedback: Messages can reveal paths, queries and secrets.
    - text: Turn reporting off altogether
      feedback: The faults would still happen, and you would never hear of them.
  explanation: Keep `error_reporting` at `E_ALL` and `log_errors` on, with `display_errors` off.

- slug: what-opcache-keeps
  format: choice
  lesson: going-live
  prompt: What does OPcache keep between requests?
  options:
    - text: Your scripts, already compiled
      correct: true
    - text: The HTML that each page printed
      feedback: Your code still runs for every request.
    - text: The results of database queries
      feedback: It knows nothing about your database.
    - text: The values of static properties
      feedback: Every request starts with fresh variables.
  explanation: OPcache saves PHP from reading and compiling the same files again. It caches code, not data.
