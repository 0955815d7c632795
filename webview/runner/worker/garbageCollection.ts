/** 256 MB, in WebAssembly pages. */
const RESERVED_PAGE_COUNT = 4096;

/**
 * A used instance holds over 20 MB until it is collected, and several pile up between collections.
 * Engines schedule a collection by allocated size, and untouched pages take no physical memory.
 */
export function requestGarbageCollection(): void {
  try {
    new WebAssembly.Memory({ initial: RESERVED_PAGE_COUNT, maximum: RESERVED_PAGE_COUNT });
  } catch {
    // An engine that is short of address space collects garbage before it refuses.
  }
}
