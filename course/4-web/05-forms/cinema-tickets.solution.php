<?php
require __DIR__ . '/helpers.php';

function getCount(string $key): int
{
    $text = readText($_POST, $key);
    return max(0, (int) $text);
}

if (isPost()) {
    $isMember = isset($_POST['member']);
    $price = $isMember ? 7 : 9;
    $total = getCount('adults') * $price
        + getCount('children') * 5;
    echo "<p>Total: £$total</p>";
}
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
