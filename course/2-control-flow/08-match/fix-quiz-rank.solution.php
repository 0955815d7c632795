<?php
echo match (true) {
    $score >= 90 => "Gold",
    $score >= 70 => "Silver",
    $score >= 50 => "Bronze",
    default => "None",
};
