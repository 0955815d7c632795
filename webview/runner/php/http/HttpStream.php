<?php

namespace Trunkline\Sandbox;

/** The stream wrapper for http:// and https://. PHP prescribes the names of its methods. */
final class HttpStream
{
    public static ?array $lastResponseHeaders = null;

    /** @var resource|null Set by PHP. */
    public $context;

    private string $body = '';
    private int $offset = 0;

    public function stream_open(string $url, string $mode): bool
    {
        require_once __DIR__ . '/StreamTransfer.php';
        $body = StreamTransfer::fetchBody($url, $mode, $this->context);
        $this->body = $body ?? '';
        return $body !== null;
    }

    public function stream_read(int $byteCount): string
    {
        $chunk = substr($this->body, $this->offset, $byteCount);
        $this->offset += strlen($chunk);
        return $chunk;
    }

    public function stream_eof(): bool
    {
        return $this->offset >= strlen($this->body);
    }

    public function stream_stat(): false
    {
        return false;
    }

    public function stream_set_option(): false
    {
        return false;
    }

    public function url_stat(): false
    {
        return false;
    }
}
