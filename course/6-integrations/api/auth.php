<?php
function readToken(): string
{
    $header =
        $_SERVER['HTTP_AUTHORIZATION']
        ?? '';
    $isBearer = str_starts_with(
        $header,
        'Bearer ',
    );
    return $isBearer
        ? substr($header, 7)
        : '';
}

function requireCaller(PDO $db): array
{
    $select = $db->prepare(
        'SELECT client, scope FROM tokens
         WHERE hash = ?',
    );
    $hash = hash('sha256', readToken());
    $select->execute([$hash]);
    $row =
        $select->fetch(PDO::FETCH_ASSOC);
    if ($row === false) {
        header(
            'WWW-Authenticate: Bearer',
        );
        sendError(401, 'Invalid token');
    }
    return $row;
}
