<?php
require __DIR__ . '/db.php';

// Add the column, then the index.

