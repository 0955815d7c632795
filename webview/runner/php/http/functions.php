<?php
// Sends PHP's HTTP clients to the practice API. phpIni.ts disables the built-in functions of these names.

use Trunkline\Sandbox\Curl;
use Trunkline\Sandbox\HttpStream;

require __DIR__ . '/Curl.php';
require __DIR__ . '/HttpStream.php';

stream_wrapper_unregister('http');
stream_wrapper_unregister('https');
stream_wrapper_register('http', HttpStream::class, STREAM_IS_URL);
stream_wrapper_register('https', HttpStream::class, STREAM_IS_URL);

function http_get_last_response_headers(): ?array
{
    return HttpStream::$lastResponseHeaders;
}

function http_clear_last_response_headers(): void
{
    HttpStream::$lastResponseHeaders = null;
}

function get_headers(string $url, bool $associative = false, $context = null): array|false
{
    require_once __DIR__ . '/StreamTransfer.php';
    return Trunkline\Sandbox\StreamTransfer::getHeaders($url, $associative, $context);
}

function curl_init(?string $url = null): CurlHandle|false
{
    return Curl::createHandle([CURLOPT_URL => $url]);
}

function curl_copy_handle(CurlHandle $handle): CurlHandle|false
{
    return Curl::createHandle(Curl::getOptions($handle));
}

function curl_reset(CurlHandle $handle): void
{
    Curl::resetHandle($handle, []);
}

function curl_setopt(CurlHandle $handle, int $option, mixed $value): bool
{
    return Curl::setOptions($handle, [$option => $value]);
}

function curl_setopt_array(CurlHandle $handle, array $options): bool
{
    return Curl::setOptions($handle, $options);
}

function curl_exec(CurlHandle $handle): string|bool
{
    return Curl::executeTransfer($handle);
}

function curl_getinfo(CurlHandle $handle, ?int $option = null): mixed
{
    return Curl::getInfo($handle, $option);
}

function curl_errno(CurlHandle $handle): int
{
    return Curl::getResult($handle)['errno'];
}

function curl_error(CurlHandle $handle): string
{
    return Curl::getResult($handle)['error'];
}

function curl_escape(CurlHandle $handle, string $string): string|false
{
    return rawurlencode($string);
}

function curl_unescape(CurlHandle $handle, string $string): string|false
{
    return rawurldecode($string);
}
