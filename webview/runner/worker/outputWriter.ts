import { MAX_OUTPUT_BYTES } from '../../../core/runner/limits';
import type { OutputChannel } from '../workerProtocol';
import { postEvent } from './postEvent';

// A script in an endless loop never yields, so text that is held back is lost at a timeout.
// Batching therefore starts only in a flood of writes, and holds back only part of one line.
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

  function flush(): void {
    if (pendingText) postEvent({ type: channel, text: pendingText });
    pendingText = '';
    flushedAt = performance.now();
  }

  return {
    write(chunk) {
      // A streaming decoder holds back a character that the cap cuts in two.
      pendingText += decoder.decode(chunk.subarray(0, remainingBytes), { stream: true });
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) throw new OutputCapError();
      writeCount += 1;
      if (
        writeCount <= UNBATCHED_WRITE_COUNT ||
        chunk.includes(LINE_FEED) ||
        performance.now() - flushedAt >= BATCH_INTERVAL_MS
      ) {
        flush();
      }
    },
    close() {
      if (remainingBytes >= 0) pendingText += decoder.decode();
      flush();
    },
  };
}
