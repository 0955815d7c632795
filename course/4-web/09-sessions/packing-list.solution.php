<?php
require __DIR__ . '/helpers.php';
$item = readText($_POST, 'item');

session_start();
$list = $_SESSION['list'] ?? [];
if (isPost()) {
    $isNew =
        !in_array($item, $list, true);
    if ($item !== '' && $isNew) {
        $_SESSION['list'][] = $item;
    }
    redirectTo('/');
}
echo 'Packed (', count($list), '): ';
echo escapeHtml(implode(', ', $list));
?>
<form method="post">
  <label>Item <input name="item">
  </label>
  <button>Add</button>
</form>
