<?php

namespace Trunkline\Sandbox;

require_once __DIR__ . '/BookRoutes.php';
require_once __DIR__ . '/JsonResponse.php';

/** The routes of the practice API, as listed in docs/sandbox.md. */
final class PracticeApi
{
    public const HOST = 'api.trunkline.test';
    public const ORIGIN = 'https://' . self::HOST;

    private const TOKEN = 'practice-token';
    /** A visit keeps /var from one request to the next. */
    private const STATE_PATH = '/var/practice-api.json';
    private const FLAKY_FAILURE_COUNT = 2;
    private const RETRY_AFTER_SECONDS = 1;
    private const SLOW_DELAY_SECONDS = 2;
    private const ANY_METHOD = '*';
    private const METHODS_BY_ROUTE = [
        '/' => ['GET'],
        '/books' => ['GET', 'POST'],
        '/books/{number}' => ['GET', 'PUT', 'PATCH', 'DELETE'],
        '/me' => ['GET'],
        '/limited' => ['GET'],
        '/flaky' => ['GET'],
        '/slow' => ['GET'],
        '/broken' => ['GET'],
        '/catalogue' => ['GET'],
        '/status/{number}' => self::ANY_METHOD,
        '/echo' => self::ANY_METHOD,
    ];

    public static function handleRequest(array $request): array
    {
        $state = is_file(self::STATE_PATH)
            ? json_decode(file_get_contents(self::STATE_PATH), true)
            : BookRoutes::createInitialState();
        $response = self::routeRequest($request, $state);
        file_put_contents(self::STATE_PATH, json_encode($state, JSON_INVALID_UTF8_SUBSTITUTE));
        return $response;
    }

    private static function routeRequest(array $request, array &$state): array
    {
        if (preg_match('/\s/', $request['url'])) {
            return JsonResponse::fromError(400, 'Spaces in a URL must be encoded');
        }
        $path = '/' . trim(parse_url($request['url'], PHP_URL_PATH) ?? '', '/');
        parse_str(parse_url($request['url'], PHP_URL_QUERY) ?? '', $query);
        $route = preg_replace('~/\d+$~', '/{number}', $path);
        $number = (int) basename($path);
        $method = $request['method'] === 'HEAD' ? 'GET' : $request['method'];

        $allowedMethods = self::METHODS_BY_ROUTE[$route] ?? null;
        if ($allowedMethods === null) {
            return JsonResponse::fromError(404, 'Route not found');
        }
        if ($allowedMethods !== self::ANY_METHOD && !in_array($method, $allowedMethods, true)) {
            return JsonResponse::fromError(405, 'Method not allowed', ['Allow' => implode(', ', $allowedMethods)]);
        }
        $needsToken = $route === '/me' || ($route === '/books/{number}' && $method !== 'GET');
        if ($needsToken && !self::hasValidToken($request)) {
            return JsonResponse::fromError(401, 'Missing or invalid token', ['WWW-Authenticate' => 'Bearer']);
        }

        return match ($route) {
            '/' => JsonResponse::fromData([
                'name' => 'Trunkline practice API',
                'routes' => array_keys(self::METHODS_BY_ROUTE),
            ]),
            '/books' => $method === 'GET'
                ? BookRoutes::listBooks($query, $state)
                : BookRoutes::saveBook($request, ['id' => $state['nextBookId']], $state),
            '/books/{number}' => BookRoutes::handleBookRequest($request, $number, $state),
            '/me' => JsonResponse::fromData([
                'id' => 7,
                'name' => 'Ana Ruiz',
                'email' => 'ana@example.com',
                'favourites' => [2, 9],
            ]),
            '/limited' => self::respondWithRateLimit($state),
            '/flaky' => self::respondAfterFailures($state),
            '/slow' => [...JsonResponse::fromData(['status' => 'ok']), 'delaySeconds' => self::SLOW_DELAY_SECONDS],
            '/broken' => JsonResponse::fromText('{"data":[{"id":1,"title":"Pride and'),
            '/catalogue' => JsonResponse::fromData(['location' => '/books'], 301, ['Location' => '/books']),
            '/status/{number}' => $number >= 200 && $number <= 599
                ? JsonResponse::fromData(['status' => $number], $number)
                : JsonResponse::fromError(404, 'Route not found'),
            '/echo' => JsonResponse::fromData([
                'method' => $request['method'],
                'query' => (object) $query,
                'headers' => $request['headers'],
                'body' => $request['multipartFields'] ?? $request['body'],
            ]),
        };
    }

    private static function hasValidToken(array $request): bool
    {
        return preg_match('/^Bearer +(.+)$/i', $request['headers']['authorization'] ?? '', $match)
            && $match[1] === self::TOKEN;
    }

    private static function respondWithRateLimit(array &$state): array
    {
        // The clock has whole milliseconds, so sleep(1) can measure just under a second.
        $clockToleranceSeconds = 0.01;
        $state['limitedUntil'] ??= microtime(true) + self::RETRY_AFTER_SECONDS - $clockToleranceSeconds;
        return microtime(true) < $state['limitedUntil']
            ? JsonResponse::fromError(429, 'Too many requests', ['Retry-After' => self::RETRY_AFTER_SECONDS])
            : JsonResponse::fromData(['status' => 'ok']);
    }

    private static function respondAfterFailures(array &$state): array
    {
        $state['flakyCallCount'] = ($state['flakyCallCount'] ?? 0) + 1;
        return $state['flakyCallCount'] <= self::FLAKY_FAILURE_COUNT
            ? JsonResponse::fromError(503, 'Service unavailable')
            : JsonResponse::fromData(['status' => 'ok']);
    }
}
