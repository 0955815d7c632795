<?php
require __DIR__ . '/helpers.php';
const DAYS = ['Fri', 'Sat', 'Sun'];

if (isPost()) {
    $sent = $_POST['days'] ?? [];
    $sent = is_array($sent) ? $sent : [];
    $chosen = array_filter(
        DAYS,
        fn ($day) =>
            in_array($day, $sent, true)
    );
    $list = implode(', ', $chosen);
    echo $chosen === []
        ? 'No days chosen.'
        : "See you on $list.";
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
