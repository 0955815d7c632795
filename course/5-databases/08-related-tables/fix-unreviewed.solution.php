<?php
require __DIR__ . '/db.php';

printRows($db, '
    SELECT p.name FROM products p
    LEFT JOIN reviews r
        ON r.product_id = p.id
    WHERE r.id IS NULL
    ORDER BY p.name
');
