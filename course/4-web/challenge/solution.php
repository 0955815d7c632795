<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
const MAX_LENGTH = 20;

startSession();
$_SESSION['token'] ??=
    bin2hex(random_bytes(32));
$token = $_SESSION['token'];
$messages = $_SESSION['messages'] ?? [];

if (isPost()) {
    $sent = readText($_POST, 'token');
    if (!hash_equals($token, $sent)) {
        http_response_code(403);
        exit('Please reopen the form.');
    }
    $text = readText($_POST, 'msg');
    $length = mb_strlen($text);
    if ($length >= 1
        && $length <= MAX_LENGTH) {
        $_SESSION['messages'][] = $text;
        redirectTo('/');
    }
    http_response_code(422);
    echo 'Write 1 to 20 characters.';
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
  <li><?= escapeHtml($text) ?></li>
<?php endforeach; ?>
</ul>
