<?php
require __DIR__ . '/db.php';
$db->exec('CREATE TABLE
    IF NOT EXISTS migrations (
    version INTEGER PRIMARY KEY)');

function runMigrations(
    PDO $db,
    array $migrations
): void {
    $current = $db->query('SELECT
        MAX(version) FROM migrations
    ')->fetchColumn() ?? 0;
    foreach ($migrations as $id => $sql) {
        if ($id > $current) {
            $db->beginTransaction();
            $db->exec($sql);
            $db->prepare('INSERT INTO
                migrations VALUES (?)
            ')->execute([$id]);
            $db->commit();
            echo "Applied $id\n";
        }
    }
}
