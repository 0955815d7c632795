<?php
$db = new PDO('sqlite:shop.db');
$db->setAttribute(
    PDO::ATTR_DEFAULT_FETCH_MODE,
    PDO::FETCH_ASSOC
);
$db->exec('PRAGMA foreign_keys = ON');

// Prints each row of a fixed query.
function printRows(
    PDO $db,
    string $sql
): void {
    foreach ($db->query($sql) as $row) {
        $cells = [];
        foreach ($row as $value) {
            $cells[] = $value ?? 'NULL';
        }
        echo implode(' | ', $cells);
        echo "\n";
    }
}
