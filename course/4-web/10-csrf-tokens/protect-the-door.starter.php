<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
startSession();

// Make the token, and check a POST.
$token = '';

?>
<form method="post">
  <input type="hidden" name="token"
    value="<?= escapeHtml($token) ?>">
  <button>Open the door</button>
</form>
