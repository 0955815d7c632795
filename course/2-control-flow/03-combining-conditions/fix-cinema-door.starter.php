<?php
$canEnter = $hasTicket
    && $age >= 12 || $hasAdult;

if ($canEnter) {
    echo "Come in\n";
} else {
    echo "Sorry\n";
}
