<?php
printf(
    '<p title="%s">%s</p>',
    htmlspecialchars($seller),
    htmlspecialchars($item)
);
