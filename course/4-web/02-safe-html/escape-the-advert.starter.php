<?php
$item = htmlspecialchars($item);

printf(
    '<p title="%s">%s</p>',
    $seller,
    htmlspecialchars($item)
);
