<?php
require __DIR__ . '/helpers.php';
if (isPost()) {
    $sent = readText($_POST, 'degrees');
    printf('Saved: %d degrees', $sent);
}
?>
<form method="post">
  <label>Heating
    <input id="degrees" value="20"
      name="degrees">
  </label>
  <button>Save</button>
</form>
