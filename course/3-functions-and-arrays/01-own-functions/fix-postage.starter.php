<?php
function getPostage($grams)
{
    if ($grams <= 500) {
        echo 3;
    }
    echo 7;
}
