<?php

namespace Trunkline\Sandbox;

use CurlHandle;

require_once __DIR__ . '/Transport.php';

/** One call of curl_exec(). */
final class CurlTransfer
{
    private const DEFAULT_MAX_REDIRECTS = 20;

    /** @return array{output: string|bool, errno: int, error: string, info: array, retryAfter?: int} */
    public static function performTransfer(CurlHandle $handle, array $options): array
    {
        $url = (string) ($options[CURLOPT_URL] ?? '');
        if ($url === '') {
            return self::createFailure(CURLE_URL_MALFORMAT, 'No URL set');
        }
        if (preg_match('/\s/', $url)) {
            return self::createFailure(CURLE_URL_MALFORMAT, 'URL rejected: Malformed input to a URL function');
        }

        $request = self::buildRequest(str_contains($url, '://') ? $url : "http://$url", $options);
        $timeoutMs = (int) ($options[CURLOPT_TIMEOUT_MS] ?? (int) ($options[CURLOPT_TIMEOUT] ?? 0) * 1000);
        $maxRedirects = (int) ($options[CURLOPT_MAXREDIRS] ?? self::DEFAULT_MAX_REDIRECTS);
        $startedAt = microtime(true);
        $response = Transport::sendRequest(
            $request,
            timeoutSeconds: $timeoutMs > 0 ? $timeoutMs / 1000 : INF,
            maxRedirects: empty($options[CURLOPT_FOLLOWLOCATION]) ? null : $maxRedirects,
        );

        $result = match ($response['failure'] ?? null) {
            Transport::UNKNOWN_HOST => self::createFailure(
                CURLE_COULDNT_RESOLVE_HOST,
                'Could not resolve host: ' . parse_url($request['url'], PHP_URL_HOST) . '. ' . Transport::OFFLINE_MESSAGE,
            ),
            Transport::TIMEOUT => self::createFailure(
                CURLE_OPERATION_TIMEDOUT,
                "Operation timed out after $timeoutMs milliseconds with 0 bytes received",
            ),
            Transport::TOO_MANY_REDIRECTS => self::createFailure(
                CURLE_TOO_MANY_REDIRECTS,
                "Maximum ($maxRedirects) redirects followed",
            ),
            null => self::receiveResponse($handle, $options, $response),
        };
        $result['info']['total_time'] = microtime(true) - $startedAt;
        $result['info']['size_upload'] = (float) strlen($request['body']);
        return $result;
    }

    private static function createFailure(int $errno, string $error): array
    {
        return ['output' => false, 'errno' => $errno, 'error' => $error, 'info' => []];
    }

    private static function getMethod(array $options): string
    {
        $method = 'GET';
        foreach ($options as $option => $value) {
            $method = match ($option) {
                CURLOPT_POSTFIELDS => 'POST',
                CURLOPT_POST => $value ? 'POST' : 'GET',
                CURLOPT_HTTPGET => $value ? 'GET' : $method,
                CURLOPT_NOBODY => $value ? 'HEAD' : $method,
                default => $method,
            };
        }
        return $method;
    }

    private static function buildRequest(string $url, array $options): array
    {
        $method = self::getMethod($options);
        $request = ['method' => $options[CURLOPT_CUSTOMREQUEST] ?? $method, 'url' => $url, 'body' => ''];
        $headers = array_filter([
            'user-agent' => $options[CURLOPT_USERAGENT] ?? null,
            'accept' => '*/*',
            'referer' => $options[CURLOPT_REFERER] ?? null,
            'cookie' => $options[CURLOPT_COOKIE] ?? null,
        ]);
        if (isset($options[CURLOPT_USERPWD])) {
            $headers['authorization'] = 'Basic ' . base64_encode($options[CURLOPT_USERPWD]);
        }
        if (isset($options[CURLOPT_XOAUTH2_BEARER]) && ($options[CURLOPT_HTTPAUTH] ?? 0) & CURLAUTH_BEARER) {
            $headers['authorization'] = 'Bearer ' . $options[CURLOPT_XOAUTH2_BEARER];
        }

        $fields = $options[CURLOPT_POSTFIELDS] ?? '';
        if ($method === 'POST' && is_array($fields)) {
            $headers['content-type'] = 'multipart/form-data';
            $request['multipartFields'] = $fields;
        } elseif ($method === 'POST') {
            $headers['content-type'] = 'application/x-www-form-urlencoded';
            $request['body'] = (string) $fields;
        }
        $request['headers'] = [...$headers, ...Transport::parseHeaders($options[CURLOPT_HTTPHEADER] ?? [])];
        return $request;
    }

    private static function receiveResponse(CurlHandle $handle, array $options, array $response): array
    {
        ['status' => $status, 'headers' => $headers] = $response;
        $headerLines = [];
        foreach ($response['heads'] as $head) {
            foreach ([...$head, ''] as $line) {
                $headerLines[] = "$line\r\n";
            }
        }

        $result = $status >= 400 && !empty($options[CURLOPT_FAILONERROR])
            ? self::createFailure(CURLE_HTTP_RETURNED_ERROR, "The requested URL returned error: $status")
            : self::writeOutput($handle, $options, $headerLines, $response['body']);
        $result['retryAfter'] = (int) ($headers['Retry-After'] ?? 0);
        $result['info'] = [
            'url' => $response['url'],
            'content_type' => $headers['Content-Type'] ?? null,
            'http_code' => $status,
            'header_size' => strlen(implode('', $headerLines)),
            'redirect_count' => count($response['heads']) - 1,
            'size_download' => (float) strlen($response['body']),
            'redirect_url' => Transport::getRedirectUrl($response) ?? '',
        ];
        return $result;
    }

    /** As in libcurl, a callback that does not return the length of its data aborts the transfer. */
    private static function writeOutput(CurlHandle $handle, array $options, array $headerLines, string $body): array
    {
        $writeHeader = $options[CURLOPT_HEADERFUNCTION] ?? null;
        foreach ($headerLines as $line) {
            if ($writeHeader && (int) $writeHeader($handle, $line) !== strlen($line)) {
                return self::createFailure(CURLE_WRITE_ERROR, 'Failed writing header');
            }
        }

        $text = (empty($options[CURLOPT_HEADER]) ? '' : implode('', $headerLines)) . $body;
        $output = true;
        if (isset($options[CURLOPT_WRITEFUNCTION])) {
            if ($text !== '' && (int) $options[CURLOPT_WRITEFUNCTION]($handle, $text) !== strlen($text)) {
                return self::createFailure(CURLE_WRITE_ERROR, 'Failure writing output to destination');
            }
        } elseif (isset($options[CURLOPT_FILE])) {
            fwrite($options[CURLOPT_FILE], $text);
        } elseif (!empty($options[CURLOPT_RETURNTRANSFER])) {
            $output = $text;
        } else {
            echo $text;
        }
        return ['output' => $output, 'errno' => CURLE_OK, 'error' => ''];
    }
}
