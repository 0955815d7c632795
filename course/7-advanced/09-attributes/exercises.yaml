- slug: unread-label
  format: choice
  title: A label nobody reads
  prompt: What does this script print?
  code: |
    <?php
    #[Attribute]
    class StaffOnly
    {
        public function __construct()
        {
            echo 'Checked. ';
        }
    }

    #[StaffOnly]
    function openSafe(): void
    {
        echo 'Opened.';
    }
    openSafe();
  options:
    - output: Opened.
      correct: true
    - output: Checked. Opened.
      feedback: Calling a function does not build its attributes. Only `newInstance()` does.
    - output: Checked.
      feedback: An attribute of your own cannot block a call. Some other code has to read it and decide.
  hint: Look for the line that would create a `StaffOnly` object.
  explanation: Nothing uses Reflection here, so the label is never read and protects nothing. In a framework, the router reads such labels before it calls your method.

- slug: read-table-name
  format: blank
  title: Which table?
  prompt: Declare the attribute, then read it.
  code: |
    <?php
    #[___]
    class Table
    {
        public function __construct(
            public string $name,
        ) {}
    }

    #[Table('people')]
    class Person {}

    $class = new ReflectionClass('Person');
    $found = $class->___();
    echo $found[0]->___()->name;
  blanks: [[Attribute], [getAttributes], [newInstance]]
  wrongChips: [Override, getMethods, getName]
  output: people
  hint: Reading takes two steps. You get a list of descriptions first, and an object after that.
  explanation: '`#[Attribute]` allows the class to be used as a label. `getAttributes()` finds the label, and `newInstance()` runs its constructor with `''people''`.'

- slug: fix-missed-override
  format: fix
  title: An override that missed
  prompt: |
    Give students their longer loans.

    A `Student` should borrow for 28 days, but gets the usual 14. Repair the override, and mark it with `#[\Override]` so that PHP would catch the same slip next time.
  require: [{ any: ['#[\Override]', '#[Override]'], message: 'Mark the method with `#[\Override]`.' }]
  cases:
    - name: A student
      call: |
        $reader = new Student();
        echo $reader->getLoanDays();
      output: '28'
    - name: A student's receipt
      call: |
        $reader = new Student();
        echo $reader->getReceipt();
      output: Due in 28 days
    - name: Everyone else
      call: |
        $reader = new Reader();
        echo $reader->getReceipt();
      output: Due in 14 days
  hint: Add the attribute first and run the code. PHP will tell you what it cannot find.
  explanation: '`getLoanDay()` was a new method, one letter short of the one it meant to replace. With `#[\Override]`, that is a fatal error when the class loads, instead of a wrong date.'

- slug: list-private-fields
  format: write
  title: Find the personal data
  prompt: |
    List the properties that carry a label.

    Complete `listPersonal()`. It returns the names of the class's properties that are marked `#[Personal]`, in the order declared. Other attributes do not count.

    `$class->getProperties()` gives one object per property, each with `getName()` and `getAttributes()`.
  cases:
    - name: Two of three
      call: |
        class Patient
        {
            #[Personal] public string $name;
            public int $ward;
            #[Personal] public string $phone;
        }
        $names = listPersonal('Patient');
        echo implode(',', $names);
      output: name,phone
    - name: No labels
      call: |
        class Room
        {
            public int $beds;
        }
        echo count(listPersonal('Room'));
      output: '0'
    - name: Another attribute
      call: |
        class Visit
        {
            #[Indexed] public int $id;
            #[Personal] public string $notes;
        }
        $names = listPersonal('Visit');
        echo implode(',', $names);
      output: notes
  hint: Give `getAttributes()` a class name and it returns only those labels. What does it return when there are none?
  explanation: A property is personal when its filtered list of attributes is not empty. A logger could use this to hide such fields in every class, including ones not written yet.
