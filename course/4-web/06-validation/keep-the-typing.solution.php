<?php
require __DIR__ . '/helpers.php';
$email = readText($_POST, 'email');
$rule = FILTER_VALIDATE_EMAIL;
$valid = filter_var($email, $rule);

if (isPost()) {
    if ($valid !== false) {
        exit('Subscribed');
    }
    http_response_code(422);
    echo 'Check this address.';
}
?>
<form method="post">
  <label>Email <input name="email"
    value="<?= escapeHtml($email) ?>">
  </label>
  <button>Join</button>
</form>
