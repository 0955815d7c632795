<?php
$town = trim($_GET['town']);
if ($town === '') {
    $town = 'Leeds';
}
echo 'Weather in ', $town;
