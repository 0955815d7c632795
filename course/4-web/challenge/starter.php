<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
const MAX_LENGTH = 20;

// Get these two from the session.
$token = '';
$messages = [];

if (isPost()) {
    // Check the token, then the message.
    // Store it and redirect.
}
?>
<h1>Guestbook</h1>
<form method="post" action="/">
  <input type="hidden" name="token"
    value="<?= escapeHtml($token) ?>">
  <label>Message <input name="msg">
  </label>
  <button>Sign</button>
</form>
<ul>
<?php foreach ($messages as $text): ?>
  <li></li>
<?php endforeach; ?>
</ul>
