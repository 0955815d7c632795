<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
const REWARD = 'Free coffee!';

startSession();
$_SESSION['stamps'] ??= 0;
if (isPost()) {
    $_SESSION['stamps']++;
    if ($_SESSION['stamps'] === 3) {
        $_SESSION['stamps'] = 0;
        setFlash(REWARD);
    }
    redirectTo('/');
}
echo 'Stamps: ', $_SESSION['stamps'];
echo ' ', escapeHtml(takeFlash());
?>
<form method="post">
  <button>Buy a coffee</button>
</form>
