- slug: taking-turns
  format: choice
  title: Taking turns
  prompt: What does this script print?
  code: |
    <?php
    function bakeTrays(): Generator
    {
        echo 'bake ';
        yield 'buns';
        echo 'bake ';
        yield 'rolls';
    }
    $trays = bakeTrays();
    echo 'open ';
    foreach ($trays as $tray) {
        echo $tray;
        break;
    }
  options:
    - output: open bake buns
      correct: true
    - output: bake open buns
      feedback: Calling a generator function runs none of its body. That waits for the loop.
    - output: bake bake open buns
      feedback: An ordinary function would run to its end first. A generator works only on request.
    - output: open bake bake buns
      feedback: It pauses at the first `yield`, and the loop never asks again.
  hint: When does the function's first line run, and does anything ask for a second tray?
  explanation: The body starts when `foreach` wants a value, and pauses at `yield 'buns'`. After `break`, the rest never runs.

- slug: whole-playlist
  format: blank
  title: Play every track
  prompt: Produce the jingle, then each song in turn.
  code: |
    <?php
    function listTracks(array $songs): Generator
    {
        ___ 'Jingle';
        ___ $songs;
    }
    $tracks = listTracks(['Aurora', 'Samba']);
    foreach ($tracks as $track) {
        echo "$track\n";
    }
  blanks: [[yield], [yield from]]
  wrongChips: [return, echo]
  output: "Jingle\nAurora\nSamba"
  hint: The first line hands over one value. The second must hand over an array's values, not the array.
  explanation: '`yield` produces a single value. `yield from` produces each value of the array, where a plain `yield` would hand over the whole array at once.'

- slug: fix-only-first
  format: fix
  title: Only the first error
  prompt: |
    Report every error in a log.

    `findErrors()` gives up after the first line that starts with `ERROR`. Turn it into a generator that yields each such line, in order.
  require: [{ any: [yield], message: Use `yield` to hand over each line. }]
  cases:
    - name: Two errors
      call: |
        $log = ['ERROR disk', 'OK', 'ERROR db'];
        foreach (findErrors($log) as $line) {
            echo "$line\n";
        }
      output: "ERROR disk\nERROR db"
    - name: A quiet night
      call: |
        $found = findErrors(['OK', 'No ERROR']);
        echo count([...$found]);
      output: '0'
    - name: It is a generator
      call: |
        $found = findErrors(['ERROR mail']);
        echo get_debug_type($found);
      output: Generator
  hint: One keyword ends a function for good, and another only pauses it. The loop outside expects strings.
  explanation: '`yield $line` hands over a match and then lets the search continue. With no match, the function reaches its end and the series is empty.'

- slug: send-in-batches
  format: write
  title: Send in batches
  prompt: |
    Group a long series into batches.

    Write the generator `makeBatches()`. It yields arrays of `$size` items, in order, each as soon as it is full. If items are left over, it yields them as a last, shorter batch. It never yields an empty one.

    `$items` may itself be a generator.
  cases:
    - name: One left over
      call: |
        $all = makeBatches([1, 2, 3, 4, 5], 2);
        foreach ($all as $batch) {
            echo implode(',', $batch), "\n";
        }
      output: "1,2\n3,4\n5"
    - name: An exact fit
      call: |
        $all = makeBatches([7, 8, 9], 3);
        echo count([...$all]);
      output: '1'
    - name: No items
      call: |
        echo count([...makeBatches([], 4)]);
      output: '0'
    - name: Reads no more than it needs
      call: |
        function readIds(): Generator
        {
            yield 1;
            yield 2;
            echo 'Read too far! ';
            yield 3;
        }
        $all = makeBatches(readIds(), 2);
        foreach ($all as $batch) {
            echo implode(',', $batch);
            break;
        }
      output: '1,2'
  hint: Collect items in an array, and start a new one after handing it over. What might still be in it when the loop ends?
  explanation: Only one batch is in memory at a time. This is how a script inserts a million rows, or sends a newsletter, a few hundred at a go.
