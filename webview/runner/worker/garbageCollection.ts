const RESERVED_BYTES = 256 * 1024 * 1024;
/** The first allocation starts an incremental collection, and each later one advances it. */
const STEP_COUNT = 6;

const isChromium = 'navigator' in globalThis && navigator.userAgent.includes('Chrome/');

/**
 * A used instance holds over 20 MB, and Chromium retains ten or more. It starts a collection
 * for a large ArrayBuffer, whose untouched pages take no physical memory there.
 */
export function requestGarbageCollection(): void {
  if (!isChromium) return;
  try {
    for (let step = 0; step < STEP_COUNT; step++) new ArrayBuffer(RESERVED_BYTES);
  } catch {
    // When it is short of address space, V8 collects garbage before it refuses.
  }
}
