<?php
require __DIR__ . '/helpers.php';
if (isPost()) {
    $name =
        readText($_POST, 'recipient');
    $price = 20;
    if (isset($_POST['wrap'])) {
        $price += 3;
    }
    echo 'For ', escapeHtml($name);
    echo ": £$price";
}
?>
<form method="post">
  <label>Recipient
    <input name="recipient"></label>
  <label><input type="checkbox"
    name="wrap"> Wrap it</label>
  <button>Order</button>
</form>
