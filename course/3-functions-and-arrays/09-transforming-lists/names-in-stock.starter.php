<?php
function listProducts(
    array $products
): array {

}
