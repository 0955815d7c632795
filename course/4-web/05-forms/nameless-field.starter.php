<?php
require __DIR__ . '/helpers.php';
if (isPost()) {
    $sent = readText($_POST, 'degrees');
    printf('Saved: %d degrees', $sent);
}
?>
<form>
  <label>Heating
    <input id="degrees" value="20">
  </label>
  <button>Save</button>
</form>
