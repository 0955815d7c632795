- slug: after-unset
  format: choice
  title: A seat is taken
  prompt: What does this print?
  code: |
    <?php
    $seats = ['A1', 'A2'];
    unset($seats[0]);
    echo json_encode($seats);
  options:
    - { output: '{"1":"A2"}', correct: true }
    - output: '["A2"]'
      feedback: '`unset()` doesn''t renumber the keys, so the array no longer starts at 0.'
    - output: '[null,"A2"]'
      feedback: '`unset()` removes the entry. It leaves no `null` behind.'
  hint: Which key does `A2` have when it is encoded?
  explanation: Only keys that run from 0 without a gap make a JSON array. `array_values($seats)` would give `["A2"]`.

- slug: as-arrays
  format: blank
  title: Tomorrow's weather
  prompt: Turn the forecast into arrays.
  code: |
    <?php
    $json = '{"highs":[18,21]}';
    $forecast = ___($json, ___);
    echo $forecast['highs'][1];
  blanks:
    - [json_decode]
    - ['true', '1', 'associative: true', 'flags: JSON_OBJECT_AS_ARRAY']
  output: '21'
  hint: Without its second argument, this function returns an object.
  explanation: With `true`, `json_decode()` turns each JSON object into an array, so square brackets work at every level.

- slug: open-slots
  format: fix
  title: The app expects a list
  prompt: |
    Return proper JSON for a clinic's free times.

    `encodeSlots($doctor, $hours)` keeps the hours from 12 onwards, and returns compact JSON like `{"doctor":"Rao","hours":[14,16]}`, with the keys in that order.

    `hours` must always be a JSON array, and a quote in the name must not break the text.
  cases:
    - name: Afternoon only
      call: echo encodeSlots('Rao', [14, 16]);
      output: '{"doctor":"Rao","hours":[14,16]}'
    - name: A morning is dropped
      call: echo encodeSlots('Berg', [9, 12, 15]);
      output: '{"doctor":"Berg","hours":[12,15]}'
    - name: Quotes in the name
      call: echo encodeSlots('"Doc" Mensah', [8]);
      output: '{"doctor":"\"Doc\" Mensah","hours":[]}'
  hint: Build one PHP array and encode all of it. What does filtering do to a list's keys?
  explanation: One `json_encode()` call escapes the name correctly, and `array_values()` closes the gaps that would turn the list into an object.

- slug: sensor-reading
  format: write
  title: Read the sensor
  prompt: |
    Get the humidity out of a sensor's message.

    A good message looks like `{"air":{"humidity":55}}`. `readHumidity(string $json): ?int` returns the humidity if it is a JSON integer from 0 to 100.

    For anything else, broken JSON included, return `null` with no warning.
  noWarnings: true
  cases:
    - name: A good message
      call: |
        $json = '{"air":{"humidity":55}}';
        var_dump(readHumidity($json));
      output: int(55)
    - name: Zero is a reading
      call: |
        $json = '{"air":{"humidity":0}}';
        var_dump(readHumidity($json));
      output: int(0)
    - name: A string
      call: |
        $json = '{"air":{"humidity":"55"}}';
        var_dump(readHumidity($json));
      output: 'NULL'
    - name: Out of range
      call: |
        $high = '{"air":{"humidity":101}}';
        $low = '{"air":{"humidity":-1}}';
        var_dump(readHumidity($high));
        var_dump(readHumidity($low));
      output: "NULL\nNULL"
    - name: Cut short or empty
      call: |
        var_dump(readHumidity('{"air":'));
        var_dump(readHumidity('{}'));
      output: "NULL\nNULL"
  hint: '`??` guards a whole chain of keys. Test the type before the range.'
  explanation: '`?? null` turns broken text and missing keys into one case. `is_int()` then refuses the string `"55"` while letting 0 through.'
