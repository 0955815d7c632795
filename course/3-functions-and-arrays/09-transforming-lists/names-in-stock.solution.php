<?php
function listProducts(
    array $products
): array {
    $rows = array_filter(
        $products,
        fn($row) => $row['stock'] > 0
    );
    return array_column($rows, 'name');
}
