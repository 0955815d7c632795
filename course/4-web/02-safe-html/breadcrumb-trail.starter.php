<?php
$uri = $_SERVER['REQUEST_URI'];
// urldecode() turns %3C back into <.
$sections = array_filter(
    explode('/', urldecode($uri)),
    fn ($part) => $part !== ''
);
?>
<p>Front page</p>
<ul>
  <li></li>
</ul>
