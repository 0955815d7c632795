- slug: whom-to-trust
  format: choice
  title: Is it a picture?
  prompt: Which is the best evidence that an upload is a PNG?
  options:
    - text: The type found in its contents
      correct: true
    - text: A `name` that ends in `.png`
      feedback: Any file can be renamed before it is sent.
    - text: A `type` in `$_FILES` of `image/png`
      feedback: PHP copies that from the request without checking it.
    - text: An `error` equal to `UPLOAD_ERR_OK`
      feedback: That says that the file arrived whole, and nothing about what is in it.
  hint: Which of these are only labels, and who wrote them?
  explanation: The sender chooses the name and the claimed type. `mime_content_type()` reads the file itself.

- slug: did-it-arrive
  format: blank
  title: Did it arrive?
  prompt: |
    Confirm an upload and print its size.

    A form has sent a file in a field named `essay`.
  code: |
    <?php
    $file = ___['essay'] ?? [];
    $error = $file['error'] ?? null;
    if ($error === ___) {
        echo $file[___], ' bytes';
    }
  request:
    path: /
    uploads: [{ field: essay, fileName: essay.txt, contentType: text/plain, text: The end. }]
  blanks: [[$_FILES], [UPLOAD_ERR_OK], ["'size'"]]
  wrongChips: [$_POST, 'false', "'length'"]
  output: 8 bytes
  hint: Files have a superglobal of their own, and even success has an error code.
  explanation: Uploads are described in `$_FILES`. The code for success is the integer `UPLOAD_ERR_OK`, and `size` is in bytes.

- slug: really-a-pdf
  format: fix
  title: Really a PDF?
  prompt: |
    Stop trusting what the sender says.

    This job site should print `Accepted` only for a file whose contents are of the type `application/pdf`, and whose size is at most `MAX_BYTES`. The limit is tiny so that the test files stay short.

    Any other POST, even one with no file, gets status 422 and `Refused`.
  files:
    form.php: { from: form.php }
    helpers.php: { from: ../site/helpers-07.php }
  cases:
    - name: A PDF at the limit
      requests:
        - path: /
          uploads: [{ field: file, fileName: cv.pdf, contentType: application/pdf, text: '%PDF-1.4 Zara, baker' }]
          expect: { status: 200, bodyContains: [Accepted] }
    - name: A script in disguise
      requests:
        - path: /
          uploads: [{ field: file, fileName: cv.pdf, contentType: application/pdf, text: '<?php echo 1;' }]
          expect: { status: 422, bodyContains: [Refused] }
    - name: A PDF with a vague label
      requests:
        - path: /
          uploads: [{ field: file, fileName: cv, contentType: application/octet-stream, text: '%PDF-1.4 Ivo' }]
          expect: { status: 200, bodyContains: [Accepted] }
    - name: One byte too many
      requests:
        - path: /
          uploads: [{ field: file, fileName: cv.pdf, contentType: application/pdf, text: '%PDF-1.4 Zara, tailor' }]
          expect: { status: 422, bodyContains: [Refused] }
    - name: No file chosen
      requests:
        - path: /
          uploads: [{ field: file, fileName: '', contentType: application/octet-stream, text: '' }]
          expect: { status: 422, bodyContains: [Refused] }
    - name: No file field
      requests:
        - { method: POST, path: /, expect: { status: 422, bodyContains: [Refused] } }
  hint: There are three checks to make, in order. You can look inside a file only if one arrived.
  explanation: The error code comes first, because without a file there is nothing to measure or read. The type then comes from `mime_content_type()` and the file's `tmp_name`.

- slug: store-an-avatar
  format: write
  title: Store an avatar
  prompt: |
    Save a picture under a name of your own.

    Finish `saveAvatar()`. It gets an upload that arrived whole. If the type of its contents isn't in `EXTENSIONS`, return `null`.

    Otherwise make a name from `random_bytes()`, a dot and the type's extension, such as `9f3c51e07ab2d846.png`. Move the file into `DIRECTORY` with `move_uploaded_file()`, and return the name. `page.php` reports what it finds there.
  files:
    page.php: |
      <?php
      $file = $_FILES['file'] ?? [];
      $error = $file['error'] ?? null;
      if ($error !== UPLOAD_ERR_OK) {
          require __DIR__ . '/form.php';
          exit;
      }
      if (!is_dir(DIRECTORY)) {
          mkdir(DIRECTORY);
      }
      $name = saveAvatar($file);
      if ($name === null) {
          http_response_code(422);
      } elseif (is_file(DIRECTORY . "/$name")) {
          echo 'Saved as ';
          echo htmlspecialchars($name);
      }
      // glob() lists the matching files.
      $paths = glob(DIRECTORY . '/*');
      echo '<p>Files: ', count($paths), '</p>';
    form.php: { from: form.php }
  require:
    - { any: [random_bytes], message: 'Make the name with `random_bytes()`.' }
    - { any: [move_uploaded_file], message: 'Move the file with `move_uploaded_file()`.' }
  cases:
    - name: Two files with one name
      requests:
        - path: /
          uploads: [{ field: file, fileName: portrait.png, contentType: image/png, base64: iVBORw0KGgoAAAANSUhEUgAAAAIAAAACAQMAAABIeJ9nAAAAA1BMVEW0WjLtro9IAAAACXBIWXMAAA7EAAAOxAGVKw4bAAAADElEQVQImWNgYGAAAAAEAAGjChXjAAAAAElFTkSuQmCC }]
          expect: { status: 200, bodyContains: [Saved as, .png, 'Files: 1'], bodyOmits: [portrait] }
        - path: /
          uploads: [{ field: file, fileName: portrait.png, contentType: image/png, base64: iVBORw0KGgoAAAANSUhEUgAAAAIAAAACAQMAAABIeJ9nAAAAA1BMVEW0WjLtro9IAAAACXBIWXMAAA7EAAAOxAGVKw4bAAAADElEQVQImWNgYGAAAAAEAAGjChXjAAAAAElFTkSuQmCC }]
          expect: { bodyContains: ['Files: 2'] }
    - name: A GIF with a risky name
      requests:
        - path: /
          uploads: [{ field: file, fileName: wave.php, contentType: image/png, base64: 'R0lGODdhAgACAIAAALRaMgAAACwAAAAAAgACAAACAoRRADs=' }]
          expect: { status: 200, bodyContains: [Saved as, .gif], bodyOmits: [.php] }
    - name: Not a picture
      requests:
        - path: /
          uploads: [{ field: file, fileName: portrait.png, contentType: image/png, text: Only words }]
          expect: { status: 422, bodyContains: ['Files: 0'] }
  hint: The only key of `$file` that you need is the one that says where it is now. Remember the slash between the folder and the name.
  explanation: Nothing in the saved name comes from the sender. The random part keeps files from overwriting each other, and the extension comes from your own list.
