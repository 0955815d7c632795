<?php
require __DIR__ . '/db.php';

printRows($db, '
    SELECT category,
        SUM(price * stock) AS total
    FROM products
    GROUP BY category
    ORDER BY total DESC
');
