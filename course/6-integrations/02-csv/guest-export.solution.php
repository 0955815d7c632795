<?php
function printCsv(array $rows): void
{
    $out = fopen('php://output', 'w');
    foreach ($rows as $row) {
        fputcsv($out, $row, escape: '');
    }
    fclose($out);
}
