<?php
require __DIR__ . '/helpers.php';
require __DIR__ . '/session.php';
startSession();
$uri = $_SERVER['REQUEST_URI'];
$path = parse_url($uri, PHP_URL_PATH);
$town = readText($_POST, 'town');

if ($town !== '') {
    redirectTo('/confirm');
}
if ($path === '/confirm') {
    echo 'Deliver to ';
    exit(escapeHtml($town) . '?');
}
?>
<form method="post">
  <label>Town <input name="town">
  </label>
  <button>Next</button>
</form>
