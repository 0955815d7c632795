<?php
http_response_code(404);
$browser =
    $_SERVER['HTTP_USER_AGENT'] ?? '';
// urldecode() turns %3C back into <.
$uri = $_SERVER['REQUEST_URI'];
$path = urldecode($uri);
$path = htmlspecialchars($path);
?>
<p title="<?= $browser ?>">
  No page at
  <?= htmlspecialchars($path) ?>
</p>
