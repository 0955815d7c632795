- slug: two-names
  format: choice
  title: Two gates, three names
  prompt: What does this script print?
  code: |
    <?php
    class Gate
    {
        public int $visitors = 0;
    }
    $north = new Gate();
    $south = new Gate();
    $main = $north;
    $main->visitors += 5;
    echo $north->visitors, ' ';
    echo $south->visitors;
  options:
    - output: '5 0'
      correct: true
    - output: '0 0'
      feedback: Assignment copies an array, but not an object. `$main` and `$north` are the same gate.
    - output: '5 5'
      feedback: Each `new` makes an object with its own properties.
  hint: Count how many times `new` runs.
  explanation: There are two objects. `$main` is a second name for the north gate, so the change shows through both names, and the south gate is untouched.

- slug: build-a-ticket
  format: blank
  title: Build a ticket
  prompt: Complete the class so that it keeps its seat.
  code: |
    <?php
    class Ticket
    {
        public function ___(
            private string $seat,
        ) {}

        public function getSeat(): string
        {
            return ___->seat;
        }
    }
    $ticket = new Ticket('F12');
    echo $ticket->getSeat();
  blanks: [[__construct], [$this]]
  wrongChips: [Ticket, $ticket, construct]
  output: F12
  hint: One method has a name that PHP looks for during `new`. Methods cannot see variables from outside.
  explanation: '`new` passes its argument to `__construct`, which promotes it to a property. `$this` is how a method reaches its own object.'

- slug: fix-step-counter
  format: fix
  title: Steps that vanish
  prompt: |
    Make the step counter remember.

    `addSteps()` should add to the object's total, but `getTotal()` always returns 0. Each counter must keep a total of its own.
  cases:
    - name: One walk
      call: |
        $day = new StepCounter();
        $day->addSteps(4000);
        echo $day->getTotal();
      output: '4000'
    - name: Two walks
      call: |
        $day = new StepCounter();
        $day->addSteps(1200);
        $day->addSteps(350);
        echo $day->getTotal();
      output: '1550'
    - name: Separate counters
      call: |
        $mine = new StepCounter();
        $yours = new StepCounter();
        $mine->addSteps(90);
        echo $yours->getTotal();
      output: '0'
  hint: Where does the result of the sum go, and how long does that variable live?
  explanation: '`$total` was a local variable that disappeared when the method ended. `$this->total` belongs to the object and lasts as long as it does.'

- slug: book-seats
  format: write
  title: Seats at a workshop
  prompt: |
    Finish a class that cannot be overbooked.

    Add a constructor that stores the number of seats in a `$seats` property.

    `bookSeats($n)` takes `$n` seats away and returns `true`. If `$n` is below 1, or more than are free, it changes nothing and returns `false`.
  cases:
    - name: Room to spare
      call: |
        $class = new Workshop(8);
        var_dump($class->bookSeats(3));
        echo $class->countFree();
      output: "bool(true)\n5"
    - name: The last seats
      call: |
        $class = new Workshop(2);
        var_dump($class->bookSeats(2));
        echo $class->countFree();
      output: "bool(true)\n0"
    - name: One booking too many
      call: |
        $class = new Workshop(5);
        $class->bookSeats(4);
        var_dump($class->bookSeats(2));
        echo $class->countFree();
      output: "bool(false)\n1"
    - name: Zero or fewer
      call: |
        $class = new Workshop(5);
        var_dump($class->bookSeats(0));
        var_dump($class->bookSeats(-2));
        echo $class->countFree();
      output: "bool(false)\nbool(false)\n5"
  hint: A promoted parameter saves typing. In the method, turn bad requests away before you subtract.
  explanation: The check and the subtraction sit in one method. With `$seats` private, no other code can do one without the other.

- slug: average-rating
  format: write
  title: Stars for a restaurant
  prompt: |
    Choose the properties for a star rating.

    `addStars($n)` records one review. `getAverage()` returns the average of all the reviews, unrounded, or null if there are none. How the class remembers them is up to you.
  cases:
    - name: Two reviews
      call: |
        $rating = new Rating();
        $rating->addStars(5);
        $rating->addStars(4);
        echo $rating->getAverage();
      output: '4.5'
    - name: No reviews yet
      call: |
        $rating = new Rating();
        var_dump($rating->getAverage());
      output: 'NULL'
    - name: Two restaurants
      call: |
        $cafe = new Rating();
        $grill = new Rating();
        $cafe->addStars(2);
        $grill->addStars(5);
        echo $cafe->getAverage();
      output: '2'
  hint: Declare a property with a starting value. Deal with the empty case before you divide.
  explanation: A list of scores works, and so does a sum with a count. Callers see only the two methods, so you could switch from one to the other without their noticing.
