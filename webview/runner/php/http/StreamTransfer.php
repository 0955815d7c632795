<?php

namespace Trunkline\Sandbox;

require_once __DIR__ . '/Diagnostics.php';
require_once __DIR__ . '/Transport.php';

/** One request through PHP's stream functions, configured by a stream context. */
final class StreamTransfer
{
    private const DEFAULT_MAX_REDIRECTS = 20;
    /** file_get_contents(), stream_open() and fetchBody(), when called from the global scope. */
    private const GLOBAL_CALL_DEPTH = 3;

    /** Returns null, and prepares PHP's warning, if the stream must fail to open. */
    public static function fetchBody(string $url, string $mode, $context): ?string
    {
        if (strpbrk($mode, 'awx+')) {
            Diagnostics::setOpenFailureReason('HTTP wrapper does not support writeable connections');
            return null;
        }

        $options = self::getOptions($context);
        $response = self::sendRequest($url, $options);
        if (isset($response['heads']) && count(debug_backtrace()) === self::GLOBAL_CALL_DEPTH) {
            $GLOBALS['http_response_header'] = HttpStream::$lastResponseHeaders;
        }

        $reason = self::getFailureReason($response, !empty($options['ignore_errors']));
        if ($reason !== null) {
            Diagnostics::setOpenFailureReason($reason);
            return null;
        }
        return $response['body'];
    }

    public static function getHeaders(string $url, bool $associative, $context): array|false
    {
        $reason = self::getFailureReason(self::sendRequest($url, self::getOptions($context)), ignoreErrors: true);
        if ($reason !== null) {
            Diagnostics::raiseDiagnostic(E_WARNING, "get_headers($url): Failed to open stream: $reason");
            return false;
        }
        if (!$associative) {
            return HttpStream::$lastResponseHeaders;
        }

        $headers = [];
        foreach (HttpStream::$lastResponseHeaders as $line) {
            $parts = explode(': ', $line, 2);
            $headers = array_merge_recursive($headers, count($parts) === 2 ? [$parts[0] => $parts[1]] : $parts);
        }
        return $headers;
    }

    private static function getOptions($context): array
    {
        return stream_context_get_options($context ?? stream_context_get_default())['http'] ?? [];
    }

    private static function sendRequest(string $url, array $options): array
    {
        $headers = Transport::parseHeaders(explode("\n", implode("\n", (array) ($options['header'] ?? []))));
        if (isset($options['user_agent'])) {
            $headers['user-agent'] ??= $options['user_agent'];
        }
        $body = is_string($options['content'] ?? null) ? $options['content'] : '';
        if ($body !== '' && !isset($headers['content-type'])) {
            $headers['content-type'] = 'application/x-www-form-urlencoded';
            $functionName = Diagnostics::getScriptFrame()['function'];
            Diagnostics::raiseDiagnostic(
                E_NOTICE,
                "$functionName(): Content-type not specified assuming application/x-www-form-urlencoded",
            );
        }

        $timeoutSeconds = (float) ($options['timeout'] ?? ini_get('default_socket_timeout'));
        // PHP's max_redirects counts the first request too.
        $maxRedirects = max(0, ($options['max_redirects'] ?? self::DEFAULT_MAX_REDIRECTS) - 1);
        $response = Transport::sendRequest(
            ['method' => $options['method'] ?? 'GET', 'url' => $url, 'headers' => $headers, 'body' => $body],
            timeoutSeconds: $timeoutSeconds < 0 ? INF : $timeoutSeconds,
            maxRedirects: ($options['follow_location'] ?? true) ? $maxRedirects : null,
        );
        HttpStream::$lastResponseHeaders = isset($response['heads']) ? array_merge(...$response['heads']) : null;
        return $response;
    }

    private static function getFailureReason(array $response, bool $ignoreErrors): ?string
    {
        if (isset($response['failure'])) {
            return match ($response['failure']) {
                Transport::UNKNOWN_HOST => Transport::OFFLINE_MESSAGE,
                Transport::TIMEOUT => 'HTTP request failed!',
                Transport::TOO_MANY_REDIRECTS => 'Redirection limit reached, aborting',
            };
        }
        if ($response['status'] >= 400 && !$ignoreErrors) {
            return 'HTTP request failed! ' . array_last($response['heads'])[0];
        }
        return null;
    }
}
