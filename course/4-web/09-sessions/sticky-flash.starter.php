<?php
require __DIR__ . '/helpers.php';

if (isPost()) {
    $_SESSION['flash'] = 'Alarm set.';
    redirectTo('/');
}
$flash = $_SESSION['flash'] ?? '';
?>
<p><?= escapeHtml($flash) ?></p>
<form method="post">
  <button>Wake me at 7</button>
</form>
