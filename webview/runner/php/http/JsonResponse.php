<?php

namespace Trunkline\Sandbox;

/** Builds the practice API's responses: arrays of `status`, `headers` and `body`. */
final class JsonResponse
{
    public static function fromData(array $data, int $status = 200, array $headers = []): array
    {
        $flags = JSON_UNESCAPED_SLASHES | JSON_UNESCAPED_UNICODE | JSON_INVALID_UTF8_SUBSTITUTE;
        return self::fromText(json_encode($data, $flags), $status, $headers);
    }

    public static function fromError(int $status, string $message, array $headers = []): array
    {
        return self::fromData(['error' => $message], $status, $headers);
    }

    public static function fromFieldErrors(array $messagesByField): array
    {
        return self::fromData(['error' => 'Validation failed', 'fields' => $messagesByField], 422);
    }

    public static function fromText(string $body, int $status = 200, array $headers = []): array
    {
        if ($status === 204 || $status === 304) {
            return ['status' => $status, 'headers' => $headers, 'body' => ''];
        }
        $headers = ['Content-Type' => 'application/json', 'Content-Length' => strlen($body), ...$headers];
        return ['status' => $status, 'headers' => $headers, 'body' => $body];
    }
}
