- slug: looks-the-part
  format: choice
  title: Looking the part
  prompt: What does this script print?
  code: |
    <?php
    interface Playable
    {
        public function getSeconds(): int;
    }
    class Podcast
    {
        public function getSeconds(): int
        {
            return 1800;
        }
    }
    $show = new Podcast();
    var_dump($show instanceof Playable);
  options:
    - output: bool(false)
      correct: true
    - output: bool(true)
      feedback: PHP does not compare methods. It looks at what the class declares.
    - text: A fatal error about `Playable`
      feedback: '`Podcast` made no promise, so it has broken none.'
  hint: Read the first line of the class closely.
  explanation: A class has an interface's type only if it says `implements`. A matching method alone does not count.

- slug: make-the-promise
  format: blank
  title: Make the promise
  prompt: Type the two missing keywords.
  code: |
    <?php
    ___ Sensor
    {
        public function readValue(): int;
    }
    class RainGauge ___ Sensor
    {
        public function readValue(): int
        {
            return 14;
        }
    }
    $gauge = new RainGauge();
    var_dump($gauge instanceof Sensor);
  blanks: [[interface], [implements]]
  output: bool(true)
  hint: The first block has a method with no body, and the second supplies that body.
  explanation: '`interface` declares the list of methods. `implements` commits the class to it, and gives its objects the type `Sensor`.'

- slug: fix-fixed-clock
  format: fix
  title: Let the clock in
  prompt: |
    Inject the shop's clock.

    `Shop` builds its own `SystemClock`, so nobody can check what it does at midnight. Make its constructor take any `Clock`, and use that one. The opening hours are already right.
  files:
    clocks.php: |
      <?php
      interface Clock
      {
          public function getHour(): int;
      }

      class SystemClock implements Clock
      {
          public function getHour(): int
          {
              $now = new DateTimeImmutable();
              return (int) $now->format('H');
          }
      }

      class FixedClock implements Clock
      {
          public function __construct(
              private int $hour,
          ) {}

          public function getHour(): int
          {
              return $this->hour;
          }
      }
  cases:
    - name: Opening time
      call: |
        $shop = new Shop(new FixedClock(9));
        var_dump($shop->isOpen());
      output: bool(true)
    - name: Closing time
      call: |
        $shop = new Shop(new FixedClock(17));
        var_dump($shop->isOpen());
      output: bool(false)
    - name: Midnight
      call: |
        $shop = new Shop(new FixedClock(0));
        var_dump($shop->isOpen());
      output: bool(false)
    - name: The real clock still fits
      call: |
        $shop = new Shop(new SystemClock());
        echo get_debug_type($shop->isOpen());
      output: bool
  hint: The name `SystemClock` should not appear in `Shop` at all, not even as a type.
  explanation: With a `private Clock $clock` parameter, the caller chooses the clock. The live site passes the real one, and a test passes one that is stopped at a useful hour.

- slug: postage-by-weight
  format: write
  title: Postage by weight
  prompt: |
    Charge for postage by the kilo.

    Write a class `PerKilo` that implements `Postage`. Its constructor takes a price in cents. `getCents()` takes a weight in grams and charges that price for every kilo or part of a kilo, so 1200 grams at 300 costs 600.
  cases:
    - name: Part of a second kilo
      call: |
        $rate = new PerKilo(300);
        echo $rate->getCents(1200);
      output: '600'
    - name: Exactly one kilo
      call: |
        $rate = new PerKilo(450);
        echo $rate->getCents(1000);
      output: '450'
    - name: Nothing to send
      call: |
        $rate = new PerKilo(300);
        echo $rate->getCents(0);
      output: '0'
    - name: It counts as Postage
      call: |
        $rate = new PerKilo(1);
        var_dump($rate instanceof Postage);
      output: bool(true)
  hint: Keep the price in a property. The method's signature must fit the interface, return type included.
  explanation: '`ceil()` rounds the weight up to whole kilos. Because the class implements `Postage`, any checkout that asks for that type can use it unchanged.'

- slug: public-profile
  format: write
  title: Choose what JSON shows
  prompt: |
    Keep a password hash out of an API reply.

    Make `Member` implement PHP's `JsonSerializable` interface. Its one method is `jsonSerialize(): mixed`, where `mixed` means any type. Leaving out the return type causes a deprecation message, which fails the task.

    `json_encode()` encodes whatever the method returns. Show only the id and the name, in that order:

    ```json
    {"id":4,"name":"Noor"}
    ```
  noWarnings: true
  cases:
    - name: One member
      call: |
        $noor = new Member(4, 'Noor', 'x1');
        echo json_encode($noor);
      output: '{"id":4,"name":"Noor"}'
    - name: Inside a list
      call: |
        $list = [new Member(9, 'Eero', 'x2')];
        echo json_encode($list);
      output: '[{"id":9,"name":"Eero"}]'
    - name: Sign-in can still read the hash
      call: |
        $kai = new Member(2, 'Kai', 'x3');
        echo $kai->hash;
      output: x3
  hint: Two things are needed, the promise on the class's first line and a method that returns an array with keys.
  explanation: Left alone, `json_encode()` shows every public property. With `JsonSerializable` you list what may leave, so a property added later stays out of the reply.
