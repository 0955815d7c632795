<?php

namespace Trunkline\Sandbox;

/** Raises warnings as a built-in function would: at the script's line, through its error handler. */
final class Diagnostics
{
    private const OPEN_FAILURE_PREFIX = 'Failed to open stream: ';

    private static ?string $openFailureReason = null;

    /** PHP says only that a wrapper's stream_open() failed. This puts $reason into that next warning. */
    public static function setOpenFailureReason(string $reason): void
    {
        self::$openFailureReason = $reason;
        set_error_handler([self::class, 'rewriteOpenWarning']);
    }

    public static function rewriteOpenWarning(int $level, string $message): bool
    {
        // PHP reinstalls a handler that removes itself when there is no other, so it can be called again.
        $reason = self::$openFailureReason;
        if ($reason === null) {
            return false;
        }
        self::$openFailureReason = null;
        restore_error_handler();

        $functionCall = strstr($message, self::OPEN_FAILURE_PREFIX, before_needle: true);
        self::raiseDiagnostic($level, $functionCall ? $functionCall . self::OPEN_FAILURE_PREFIX . $reason : $message);
        return true;
    }

    /** $level is E_WARNING or E_NOTICE. */
    public static function raiseDiagnostic(int $level, string $message): void
    {
        ['file' => $file, 'line' => $line] = self::getScriptFrame();
        $handler = get_error_handler();
        if ($handler !== null && $handler($level, $message, $file, $line) !== false) {
            return;
        }

        // Only a raised error reaches error_get_last().
        set_error_handler(null);
        @trigger_error($message, E_USER_WARNING);
        restore_error_handler();

        if (!(error_reporting() & $level)) {
            return;
        }
        $label = $level === E_NOTICE ? 'Notice' : 'Warning';
        if (filter_var(ini_get('log_errors'), FILTER_VALIDATE_BOOL)) {
            error_log("PHP $label:  $message in $file on line $line");
        }
        if (filter_var(ini_get('display_errors'), FILTER_VALIDATE_BOOL)) {
            echo "\n$label: $message in $file on line $line\n";
        }
    }

    /** The innermost call that was made from outside this directory. */
    public static function getScriptFrame(): array
    {
        $frames = debug_backtrace(DEBUG_BACKTRACE_IGNORE_ARGS);
        return array_find($frames, fn (array $frame) => dirname($frame['file'] ?? __FILE__) !== __DIR__) ?? $frames[0];
    }
}
