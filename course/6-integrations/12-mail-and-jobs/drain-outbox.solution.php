<?php
require __DIR__ . '/sender.php';
$db = new PDO('sqlite:choir.db');

$jobs = $db->query(
    "SELECT * FROM outbox
     WHERE status = 'waiting' ORDER BY id",
)->fetchAll();
$update = $db->prepare(
    'UPDATE outbox SET status = ?,
     tries = tries + 1 WHERE id = ?',
);

foreach ($jobs as $job) {
    try {
        printMail(
            $job['email'],
            $job['subject'],
        );
        $status = 'sent';
    } catch (RuntimeException $error) {
        $status = $job['tries'] >= 2
            ? 'failed'
            : 'waiting';
    }
    $update->execute([$status, $job['id']]);
}
