<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
require __DIR__ . '/csrf.php';
startSession();

if (isPost()) {
    requireToken();
    setcookie(session_name(), '', [
        'expires' => 1,
        'path' => '/',
    ]);
    redirectTo('/');
}
$_SESSION['pages'] ??= 0;
$_SESSION['pages']++;
echo 'Pages seen: ', $_SESSION['pages'];
?>
<form method="post">
  <?= renderTokenField() ?>
  <button>Sign out</button>
</form>
