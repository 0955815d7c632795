<?php
// Answers a request whose path names a file that is not PHP.

header("Content-Type: {$_SERVER['FILE_CONTENT_TYPE']}");
header('Content-Length: ' . filesize($_SERVER['SCRIPT_FILENAME']));
readfile($_SERVER['SCRIPT_FILENAME']);
