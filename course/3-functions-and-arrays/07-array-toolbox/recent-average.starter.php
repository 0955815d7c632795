<?php
function getRecentAverage(
    array $scores
): float {

}
