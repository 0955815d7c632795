<?php
require __DIR__ . '/helpers.php';
$item = readText($_POST, 'item');

// Add to the list, or print it.

?>
<form method="post">
  <label>Item <input name="item">
  </label>
  <button>Add</button>
</form>
