<?php
require __DIR__ . '/helpers.php';
const DAYS = ['Fri', 'Sat', 'Sun'];

if (isPost()) {
    // Confirm the ticked days.
}
?>
<form method="post">
<?php foreach (DAYS as $day): ?>
  <label><input type="checkbox"
    name="days[]"
    value="<?= escapeHtml($day) ?>">
    <?= escapeHtml($day) ?></label>
<?php endforeach; ?>
  <button>Volunteer</button>
</form>
