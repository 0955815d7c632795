<?php
libxml_use_internal_errors(true);
$text = file_get_contents('show.xml');

$show = simplexml_load_string($text);
if ($show === false) {
    exit('Feed unavailable');
}
foreach ($show->episode as $episode) {
    $minutes = (int) $episode['minutes'];
    if ($minutes <= 30) {
        echo $episode->title;
        echo " ($minutes min)\n";
    }
}
