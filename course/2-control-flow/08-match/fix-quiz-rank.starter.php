<?php
echo match (true) {
    $score >= 50 => "Bronze",
    $score >= 70 => "Silver",
    $score >= 90 => "Gold",
};
