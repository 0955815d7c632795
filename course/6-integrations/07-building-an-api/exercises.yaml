- slug: pick-the-status
  format: choice
  title: Pick the status
  prompt: |
    Which status fits best?

    A client posts `{"seats":-2}` to `/bookings`, a route that takes new bookings.
  options:
    - text: '422'
      correct: true
    - text: '200, with an error in the body'
      feedback: A client that checks the status would think that the booking had been made.
    - text: '500'
      feedback: That blames the server, and invites the client to try the same request again.
    - text: '404'
      feedback: The route exists. The trouble is in what was sent to it.
  hint: Could the server read the body? Whose fault is the problem?
  explanation: The JSON is readable, but its value breaks a rule. That is what 422 says.

- slug: raw-body
  format: blank
  title: Find the body
  prompt: |
    Read the JSON that the client sent.

    The request is a POST with the body `{"city":"Quito"}`.
  code: |
    <?php
    header('Content-Type: application/json');
    $body = file_get_contents(___);
    $trip = json_decode($body, true);
    echo ___(['to' => $trip['city']]);
  request: { path: /trips, json: { city: Quito } }
  blanks: [["'php://input'"], [json_encode]]
  wrongChips: [$_POST, "'php://memory'", print_r]
  output: '{"to":"Quito"}'
  hint: PHP unpacks only forms for you. Any other body waits in a stream.
  explanation: '`php://input` holds the body exactly as it was sent. The reply goes back through `json_encode()`.'

- slug: honest-status
  format: fix
  title: Always 200
  prompt: |
    Make this ratings endpoint a proper JSON API.

    Clients post JSON such as `{"stars":4}`. Every reply needs `Content-Type: application/json`. Keep the starter's two bodies.

    - `stars` is an integer from 1 to 5: status 201.
    - It is missing or anything else: status 422.
  cases:
    - name: Good ratings
      requests:
        - { path: /ratings, json: { stars: 4 }, expect: { status: 201, headers: { content-type: application/json }, json: { stars: 4 } } }
        - { path: /ratings, json: { stars: 1 }, expect: { status: 201, json: { stars: 1 } } }
    - name: Too many stars
      requests:
        - { path: /ratings, json: { stars: 6 }, expect: { status: 422, headers: { content-type: application/json }, json: { error: Give 1 to 5 } } }
    - name: Missing or the wrong type
      requests:
        - { path: /ratings, json: { note: Lovely }, expect: { status: 422, json: { error: Give 1 to 5 } } }
        - { path: /ratings, json: { stars: '4' }, expect: { status: 422, json: { error: Give 1 to 5 } } }
  hint: Start with where the rating comes from. Then add what each reply lacks besides its body.
  explanation: A JSON body never reaches `$_POST`. And unless you say otherwise, PHP labels every response as HTML with a status of 200.

- slug: create-tool
  format: write
  title: Add a tool
  prompt: |
    Handle `POST /tools`.

    The starter has decoded the body. If `name` isn't a string, or is empty once trimmed, answer 422 with `{"error":"Bad name"}`.

    Otherwise insert the trimmed name. Answer 201 with a header like `Location: /tools/3` and a body like `{"id":3,"name":"Saw"}`.

    You have `sendJson($status, $data)` and `sendError($status, $text)`. Both end the script.
  database: ../api/tools.sql
  files:
    json.php: { from: ../api/json.php }
  cases:
    - name: Two new tools
      requests:
        - { path: /tools, json: { name: Saw }, expect: { status: 201, headers: { location: /tools/3 }, json: { id: 3, name: Saw } } }
        - { path: /tools, json: { name: Rake }, expect: { status: 201, headers: { location: /tools/4 }, json: { id: 4, name: Rake } } }
    - name: Spaces and an apostrophe
      requests:
        - { path: /tools, json: { name: " Mason's trowel " }, expect: { status: 201, json: { id: 3, name: "Mason's trowel" } } }
        - { path: /tools, expect: { json: [Ladder, Drill, "Mason's trowel"] } }
    - name: Bad names aren't stored
      requests:
        - { path: /tools, json: { name: '  ' }, expect: { status: 422, json: { error: Bad name } } }
        - { path: /tools, json: { name: [Saw] }, expect: { status: 422, json: { error: Bad name } } }
        - { path: /tools, json: { title: Saw }, expect: { status: 422, json: { error: Bad name } } }
        - { path: /tools, expect: { json: [Ladder, Drill] } }
  hint: Check the type before you trim. The database can tell you the new id, though not as a number.
  explanation: Validate, insert, then describe what was made. The header must come before `sendJson()`, which ends the script.

- slug: delete-tool
  format: write
  title: Retire a tool
  prompt: |
    Handle `DELETE /tools/ID`.

    The starter finds `$id`. Apply the first rule that fits:

    1. Any other method: 405 with `Allow: DELETE`, and nothing is deleted.
    2. No row has that id: 404 with `{"error":"Not found"}`.
    3. Otherwise the row is deleted: 204 with no body.

    `sendError($status, $text)` sends an error and ends the script.
  database: ../api/tools.sql
  files:
    json.php: { from: ../api/json.php }
  cases:
    - name: Deleted, then gone
      requests:
        - { method: DELETE, path: /tools/1, expect: { status: 204, body: '' } }
        - { method: DELETE, path: /tools/1, expect: { status: 404, json: { error: Not found } } }
        - { method: DELETE, path: /tools/2, expect: { status: 204 } }
    - name: It never existed
      requests:
        - { method: DELETE, path: /tools/40, expect: { status: 404, json: { error: Not found } } }
    - name: A GET changes nothing
      requests:
        - { path: /tools/2, expect: { status: 405, headers: { allow: DELETE } } }
        - { method: DELETE, path: /tools/2, expect: { status: 204 } }
  hint: A statement can tell you how many rows it changed, so you don't need a SELECT.
  explanation: '`rowCount()` is 0 when there was nothing to delete. For a 204, set the status and print nothing.'

- slug: patch-profile
  format: fix
  title: Change only what was sent
  prompt: |
    Stop a PATCH from changing too much.

    A client may change `name` and `town`. A field that it leaves out keeps its value, and any other field is ignored. Reply 200 with the whole member.

    If `name` or `town` is sent but isn't a string, reply with `sendError(422, 'Bad value')`. No client sends `null`.
  files:
    json.php: { from: ../api/json.php }
  cases:
    - name: A move
      requests:
        - { method: PATCH, path: /me, json: { town: Hull }, expect: { status: 200, json: { name: Noor, town: Hull, role: member } } }
    - name: A try for promotion
      requests:
        - { method: PATCH, path: /me, json: { name: Nour, role: admin }, expect: { status: 200, json: { name: Nour, town: Derby, role: member } } }
    - name: An unknown field
      requests:
        - { method: PATCH, path: /me, json: { credit: 900 }, expect: { status: 200, json: { name: Noor, town: Derby, role: member } } }
    - name: The wrong type
      requests:
        - { method: PATCH, path: /me, json: { town: 7 }, expect: { status: 422, json: { error: Bad value } } }
  hint: The loop trusts the client to choose the keys. Let your own list decide.
  explanation: Copying every field from a request is called mass assignment, and here it lets a member make herself an admin. An allow-list names what may change.
