<?php
require __DIR__ . '/db.php';

printRows($db, '

');
