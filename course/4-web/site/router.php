<?php
function runRoute(array $routes): void
{
    $path = parse_url(
        $_SERVER['REQUEST_URI'],
        PHP_URL_PATH
    ) ?: '';
    $method = $_SERVER['REQUEST_METHOD'];
    $handlers = $routes[$path] ?? null;

    if ($handlers === null) {
        http_response_code(404);
        exit('No such page');
    }
    if (!isset($handlers[$method])) {
        $allowed = implode(
            ', ',
            array_keys($handlers)
        );
        http_response_code(405);
        header("Allow: $allowed");
        exit("This page needs $allowed");
    }
    $handlers[$method]();
}
