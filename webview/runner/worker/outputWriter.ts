import { MAX_OUTPUT_BYTES } from '../../../core/runner/limits';
import type { OutputChannel } from '../workerProtocol';
import { postEvent } from './postEvent';

// A script in an infinite loop never yields, so buffered text is lost at a timeout.
// Batching therefore starts after UNBATCHED_WRITE_COUNT writes, and buffers only part of one line.
const UNBATCHED_WRITE_COUNT = 12_000;
const BATCH_INTERVAL_MS = 2;
const LINE_FEED = 0x0a;

export class OutputCapError extends Error {}

export interface OutputWriter {
  /** Throws OutputCapError, which stops PHP, when the channel exceeds MAX_OUTPUT_BYTES. */
  write: (chunk: Uint8Array) => void;
  close: () => void;
}

export function createOutputWriter(channel: OutputChannel): OutputWriter {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  let remainingBytes = MAX_OUTPUT_BYTES;
  let writeCount = 0;
  let pendingText = '';
  let flushedAt = 0;

  function flushText(): void {
    if (pendingText) postEvent({ type: channel, text: pendingText });
    pendingText = '';
    flushedAt = performance.now();
  }

  return {
    write(chunk) {
      // A streaming decoder buffers a multi-byte character that the cap truncates.
      pendingText += decoder.decode(chunk.subarray(0, remainingBytes), { stream: true });
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) throw new OutputCapError();
      writeCount += 1;
      if (
        writeCount <= UNBATCHED_WRITE_COUNT ||
        chunk.includes(LINE_FEED) ||
        performance.now() - flushedAt >= BATCH_INTERVAL_MS
      ) {
        flushText();
      }
    },
    close() {
      if (remainingBytes >= 0) pendingText += decoder.decode();
      flushText();
    },
  };
}
