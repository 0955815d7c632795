<?php
require __DIR__ . '/json.php';
const EDITABLE = ['name', 'town'];

$member = [
    'name' => 'Noor',
    'town' => 'Derby',
    'role' => 'member',
];
foreach (readJson() as $key => $value) {
    if (!in_array($key, EDITABLE, true)) {
        continue;
    }
    if (!is_string($value)) {
        sendError(422, 'Bad value');
    }
    $member[$key] = $value;
}
sendJson(200, $member);
