<?php
function getTopPages(array $visits): array
{
    rsort($visits);
    $pages = array_keys($visits);
    return array_slice($pages, 0, 2);
}
