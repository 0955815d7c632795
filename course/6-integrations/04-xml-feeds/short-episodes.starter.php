<?php
libxml_use_internal_errors(true);
$text = file_get_contents('show.xml');

