<?php
function getTopPages(array $visits): array
{
    arsort($visits);
    $pages = array_keys($visits);
    return array_slice($pages, 0, 2);
}
