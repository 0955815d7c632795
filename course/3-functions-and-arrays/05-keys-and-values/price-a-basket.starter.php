<?php
const PRICES = [
    'bagel' => 120,
    'rye' => 380,
    'scone' => 210,
];

function getTotal(array $basket): int
{

}
