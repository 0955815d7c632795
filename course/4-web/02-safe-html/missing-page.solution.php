<?php
http_response_code(404);
$browser =
    $_SERVER['HTTP_USER_AGENT'] ?? '';
// urldecode() turns %3C back into <.
$uri = $_SERVER['REQUEST_URI'];
$path = urldecode($uri);
?>
<p title="<?=
  htmlspecialchars($browser) ?>">
  No page at
  <?= htmlspecialchars($path) ?>
</p>
