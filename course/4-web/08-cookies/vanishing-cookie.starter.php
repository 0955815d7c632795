<?php
require __DIR__ . '/helpers.php';
const WEEK = 7 * 24 * 60 * 60;

if (isPost()) {
    setcookie('tour', 'done', [
        'expires' => WEEK,
        'path' => '/',
    ]);
    redirectTo('/');
}
if (isset($_COOKIE['tour'])) {
    exit('Tour hidden');
}
?>
<form method="post">
  <button>Skip the tour</button>
</form>
