<?php
$db = new PDO('sqlite:wallet.db');

function applyTopUp(
    PDO $db,
    string $eventId,
    int $pence,
): bool {
    $record = $db->prepare(
        'INSERT INTO events VALUES (?)
         ON CONFLICT DO NOTHING',
    );
    $credit = $db->prepare(
        'UPDATE wallet
         SET pence = pence + ?',
    );

}
