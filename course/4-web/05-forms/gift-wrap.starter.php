<?php
require __DIR__ . '/helpers.php';
if (isPost()) {
    $name =
        readText($_GET, 'recipient');
    $price = 20;
    if ($_POST['wrap'] === true) {
        $price += 3;
    }
    echo 'For ', $name;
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
