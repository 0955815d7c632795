<?php
require __DIR__ . '/json.php';
const EDITABLE = ['name', 'town'];

$member = [
    'name' => 'Noor',
    'town' => 'Derby',
    'role' => 'member',
];
foreach (readJson() as $key => $value) {
    $member[$key] = $value;
}
sendJson(200, $member);
