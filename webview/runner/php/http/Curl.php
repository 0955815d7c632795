<?php

namespace Trunkline\Sandbox;

use CurlHandle;
use PDO;
use stdClass;
use TypeError;
use ValueError;

/** The options and the last result of each curl handle. */
final class Curl
{
    private const EMPTY_INFO = [
        'url' => '',
        'content_type' => null,
        'http_code' => 0,
        'header_size' => 0,
        'redirect_count' => 0,
        'total_time' => 0.0,
        'size_upload' => 0.0,
        'size_download' => 0.0,
        'redirect_url' => '',
    ];

    // Keyed by object id, since a WeakMap would itself take an object id from the script.
    private static array $options = [];
    private static array $results = [];

    /**
     * CurlHandle cannot be instantiated by `new` or reflection, but PDO instantiates any class.
     * Releasing $placeholder gives the handle the object id that the built-in curl_init() would.
     */
    public static function createHandle(array $options): CurlHandle
    {
        $placeholder = new stdClass();
        $database = new PDO('sqlite::memory:');
        $statement = $database->query("SELECT 'CurlHandle'");
        unset($placeholder);
        $handle = $statement->fetch(PDO::FETCH_CLASS | PDO::FETCH_CLASSTYPE);
        unset($statement, $database);

        self::resetHandle($handle, $options);
        return $handle;
    }

    public static function resetHandle(CurlHandle $handle, array $options): void
    {
        self::$options[spl_object_id($handle)] = $options;
        self::$results[spl_object_id($handle)] = ['errno' => CURLE_OK, 'error' => '', 'info' => []];
    }

    public static function getOptions(CurlHandle $handle): array
    {
        return self::$options[spl_object_id($handle)];
    }

    public static function setOptions(CurlHandle $handle, array $options): bool
    {
        $storedOptions = &self::$options[spl_object_id($handle)];
        foreach ($options as $option => $value) {
            if (!is_int($option)) {
                throw new ValueError('curl_setopt_array(): Argument #2 ($options) contains an invalid cURL option');
            }
            if ($option === CURLOPT_HTTPHEADER && !is_array($value)) {
                throw new TypeError('The CURLOPT_HTTPHEADER option must have an array value');
            }
            // Options stay in the order in which they were last set, which decides the method.
            unset($storedOptions[$option]);
            $storedOptions[$option] = $value;
        }
        return true;
    }

    public static function executeTransfer(CurlHandle $handle): string|bool
    {
        require_once __DIR__ . '/CurlTransfer.php';
        $result = CurlTransfer::performTransfer($handle, self::getOptions($handle));
        self::$results[spl_object_id($handle)] = $result;
        return $result['output'];
    }

    public static function getResult(CurlHandle $handle): array
    {
        return self::$results[spl_object_id($handle)];
    }

    public static function getInfo(CurlHandle $handle, ?int $option): mixed
    {
        $result = self::getResult($handle);
        $url = (string) (self::getOptions($handle)[CURLOPT_URL] ?? '');
        $info = [...self::EMPTY_INFO, 'url' => $url, ...$result['info']];
        return match ($option) {
            null => $info,
            CURLINFO_EFFECTIVE_URL => $info['url'],
            CURLINFO_CONTENT_TYPE => $info['content_type'] ?? false,
            CURLINFO_RESPONSE_CODE => $info['http_code'],
            CURLINFO_HEADER_SIZE => $info['header_size'],
            CURLINFO_REDIRECT_COUNT => $info['redirect_count'],
            CURLINFO_TOTAL_TIME => $info['total_time'],
            CURLINFO_SIZE_UPLOAD => $info['size_upload'],
            CURLINFO_SIZE_DOWNLOAD => $info['size_download'],
            CURLINFO_REDIRECT_URL => $info['redirect_url'] ?: false,
            CURLINFO_RETRY_AFTER => $result['retryAfter'] ?? 0,
            default => false,
        };
    }
}
