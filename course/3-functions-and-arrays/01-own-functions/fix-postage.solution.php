<?php
function getPostage($grams)
{
    if ($grams <= 500) {
        return 3;
    }
    return 7;
}
