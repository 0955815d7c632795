<?php
function formatWeight(
    float $amount
): string {

}
