<?php
$uri = $_SERVER['REQUEST_URI'];
// urldecode() turns %3C back into <.
$sections = array_filter(
    explode('/', urldecode($uri)),
    fn ($part) => $part !== ''
);
?>
<?php if ($sections === []): ?>
  <p>Front page</p>
<?php endif; ?>
<ul>
<?php foreach ($sections as $name): ?>
  <li><?= htmlspecialchars($name) ?></li>
<?php endforeach; ?>
</ul>
