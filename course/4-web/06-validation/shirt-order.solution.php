<?php
require __DIR__ . '/helpers.php';
const SIZES = ['S', 'M', 'L'];
const SIZE_ERROR = 'Choose a size.';
const COUNT_ERROR = 'Order 1 to 10.';

if (isPost()) {
    $size = readText($_POST, 'size');
    $count = readText($_POST, 'count');
    $errors = [];
    if (!in_array($size, SIZES, true)) {
        $errors[] = SIZE_ERROR;
    }
    $rule = FILTER_VALIDATE_INT;
    $count = filter_var($count, $rule);
    if ($count === false
        || $count < 1 || $count > 10) {
        $errors[] = COUNT_ERROR;
    }
    if ($errors !== []) {
        http_response_code(422);
    }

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
