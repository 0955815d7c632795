<?php
function findWinner(
    array $scores
): ?string {

}
