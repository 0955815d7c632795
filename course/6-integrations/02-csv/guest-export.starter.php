<?php
function printCsv(array $rows): void
{
    foreach ($rows as $row) {
        echo implode(',', $row), "\n";
    }
}
