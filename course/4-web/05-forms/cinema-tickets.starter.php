<?php
require __DIR__ . '/helpers.php';

// After a POST, print the total.

?>
<form method="post">
  <label>Adults <input type="number"
    name="adults"></label>
  <label>Children <input type="number"
    name="children"></label>
  <label><input type="checkbox"
    name="member"> Member</label>
  <button>Book</button>
</form>
