<?php
function listTools(PDO $db): never
{
    $rows = $db->query(
        'SELECT id, name FROM tools',
    )->fetchAll(PDO::FETCH_ASSOC);
    sendJson(200, ['data' => $rows]);
}

function findTool(
    PDO $db,
    int $id,
): array {
    $select = $db->prepare(
        'SELECT id, name FROM tools
         WHERE id = ?',
    );
    $select->execute([$id]);
    $tool =
        $select->fetch(PDO::FETCH_ASSOC);
    if ($tool === false) {
        sendError(404, 'No such tool');
    }
    return $tool;
}

function readName(): string
{
    $name = readJson()['name'] ?? null;
    if (
        !is_string($name)
        || trim($name) === ''
    ) {
        sendError(
            422,
            'Name is required',
        );
    }
    return trim($name);
}

function addTool(PDO $db): never
{
    $db->prepare(
        'INSERT INTO tools (name)
         VALUES (?)',
    )->execute([readName()]);
    $id = (int) $db->lastInsertId();
    header("Location: /tools/$id");
    sendJson(201, findTool($db, $id));
}

function saveTool(
    PDO $db,
    int $id,
): never {
    $db->prepare(
        'UPDATE tools SET name = ?
         WHERE id = ?',
    )->execute([readName(), $id]);
    sendJson(200, findTool($db, $id));
}

function deleteTool(
    PDO $db,
    int $id,
): never {
    $db->prepare(
        'DELETE FROM tools WHERE id = ?',
    )->execute([$id]);
    http_response_code(204);
    exit;
}

function refuseMethod(
    string $allow,
): never {
    header("Allow: $allow");
    sendError(405, 'Method not allowed');
}
