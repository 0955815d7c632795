<?php

namespace Trunkline\Sandbox;

require_once __DIR__ . '/PracticeApi.php';

/** Simulates the network between the HTTP clients and the practice API. */
final class Transport
{
    public const UNKNOWN_HOST = 'unknown host';
    public const TIMEOUT = 'timeout';
    public const TOO_MANY_REDIRECTS = 'too many redirects';
    public const OFFLINE_MESSAGE = 'The sandbox has no internet access. Use the practice API at ' . PracticeApi::ORIGIN;

    private const REASON_PHRASES = [
        200 => 'OK',
        201 => 'Created',
        202 => 'Accepted',
        204 => 'No Content',
        301 => 'Moved Permanently',
        302 => 'Found',
        303 => 'See Other',
        304 => 'Not Modified',
        400 => 'Bad Request',
        401 => 'Unauthorized',
        403 => 'Forbidden',
        404 => 'Not Found',
        405 => 'Method Not Allowed',
        409 => 'Conflict',
        410 => 'Gone',
        415 => 'Unsupported Media Type',
        422 => 'Unprocessable Content',
        429 => 'Too Many Requests',
        500 => 'Internal Server Error',
        502 => 'Bad Gateway',
        503 => 'Service Unavailable',
        504 => 'Gateway Timeout',
    ];

    /**
     * Returns `failure`, one of the constants above, or else the last response with its `url` and
     * `heads`: the status line and header lines of every response on the way.
     *
     * @param array{method: string, url: string, headers: array, body: string, multipartFields?: array} $request
     * @param ?int $maxRedirects null returns a redirect without following it.
     */
    public static function sendRequest(array $request, float $timeoutSeconds, ?int $maxRedirects): array
    {
        if (strtolower((string) parse_url($request['url'], PHP_URL_HOST)) !== PracticeApi::HOST) {
            return ['failure' => self::UNKNOWN_HOST];
        }
        $request['headers'] = ['host' => PracticeApi::HOST, ...$request['headers']];

        $heads = [];
        for ($redirectCount = 0; ; $redirectCount++) {
            $response = PracticeApi::handleRequest($request);
            $delaySeconds = $response['delaySeconds'] ?? 0;
            usleep((int) (min($delaySeconds, $timeoutSeconds) * 1_000_000));
            if ($delaySeconds > $timeoutSeconds) {
                return ['failure' => self::TIMEOUT];
            }

            $heads[] = self::formatHead($response);
            $isHeadRequest = $request['method'] === 'HEAD';
            $redirectUrl = self::getRedirectUrl($response);
            if ($redirectUrl === null || $maxRedirects === null) {
                $body = $isHeadRequest ? '' : $response['body'];
                return [...$response, 'body' => $body, 'url' => $request['url'], 'heads' => $heads];
            }
            if ($redirectCount === $maxRedirects) {
                return ['failure' => self::TOO_MANY_REDIRECTS];
            }
            $request = [...$request, 'method' => $isHeadRequest ? 'HEAD' : 'GET', 'url' => $redirectUrl, 'body' => ''];
        }
    }

    public static function getRedirectUrl(array $response): ?string
    {
        $isRedirect = intdiv($response['status'], 100) === 3 && isset($response['headers']['Location']);
        return $isRedirect ? PracticeApi::ORIGIN . $response['headers']['Location'] : null;
    }

    /** Turns `Name: value` lines into values by lower-case name. Lines without a colon are dropped. */
    public static function parseHeaders(array $lines): array
    {
        $headers = [];
        foreach ($lines as $line) {
            $parts = explode(':', $line, 2);
            if (count($parts) === 2) {
                $headers[strtolower(trim($parts[0]))] = trim($parts[1]);
            }
        }
        return $headers;
    }

    private static function formatHead(array $response): array
    {
        $lines = ["HTTP/1.1 {$response['status']} " . (self::REASON_PHRASES[$response['status']] ?? '')];
        foreach ($response['headers'] as $name => $value) {
            $lines[] = "$name: $value";
        }
        return $lines;
    }
}
