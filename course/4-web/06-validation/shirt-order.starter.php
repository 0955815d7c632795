<?php
require __DIR__ . '/helpers.php';
const SIZES = ['S', 'M', 'L'];
const SIZE_ERROR = 'Choose a size.';
const COUNT_ERROR = 'Order 1 to 10.';

if (isPost()) {
    $size = readText($_POST, 'size');
    $count = readText($_POST, 'count');
    $errors = [];
    // Check both, and set the status.

    echo implode(' ', $errors)
        ?: 'Ordered';
}
?>
<form method="post">
  <label>Size <input name="size">
  </label>
  <label>How many <input name="count">
  </label>
  <button>Buy</button>
</form>
