<?php
require __DIR__ . '/helpers.php';
$email = readText($_POST, 'email');
$rule = FILTER_VALIDATE_EMAIL;
$valid = filter_var($email, $rule);

if ($valid !== false) {
    exit('Subscribed');
}
echo 'Check this address.';
?>
<form method="post">
  <label>Email <input name="email"
    value="">
  </label>
  <button>Join</button>
</form>
