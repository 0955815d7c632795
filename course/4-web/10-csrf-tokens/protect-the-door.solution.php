<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
startSession();

$_SESSION['token'] ??=
    bin2hex(random_bytes(32));
$token = $_SESSION['token'];

if (isPost()) {
    $sent = readText($_POST, 'token');
    if (!hash_equals($token, $sent)) {
        http_response_code(403);
        exit('Refused');
    }
    echo 'Door unlocked';
}
?>
<form method="post">
  <input type="hidden" name="token"
    value="<?= escapeHtml($token) ?>">
  <button>Open the door</button>
</form>
