<?php
// Records one call and returns the
// client's total for that minute.
function countCall(
    PDO $db,
    string $client,
    int $minute,
): int {
    $db->prepare(
        'INSERT INTO calls VALUES (?, ?)',
    )->execute([$client, $minute]);

    $count = $db->prepare(
        'SELECT COUNT(*) FROM calls
         WHERE client = ? AND minute = ?',
    );
    $count->execute([$client, $minute]);
    return $count->fetchColumn();
}
