import { MAX_HEAP_BYTES } from '../../../core/runner/limits';

/** WASI's errno for "Permission denied". */
const EACCES = 2;
/** getaddrinfo()'s code for an unknown host. */
const EAI_NONAME = -2;

export class FiberUnsupportedError extends Error {}

/** Spins, since Atomics.wait() needs a cross-origin isolated page and file:// pages are not. */
function blockThread(durationMs: number): void {
  const deadline = performance.now() + durationMs;
  while (performance.now() < deadline);
}

/** Replaces the imports that reach the network, grow without bound or crash the interpreter. */
export function restrictImports(imports: WebAssembly.Imports): WebAssembly.Imports {
  const resizeHeap = imports.env?.emscripten_resize_heap as (byteCount: number) => boolean;
  return {
    ...imports,
    env: {
      ...imports.env,
      __syscall_socket: () => -EACCES,
      getaddrinfo: () => EAI_NONAME,
      // The default unwinds the stack, which crashes in callbacks, generators and destructors.
      emscripten_sleep: blockThread,
      // set_time_limit()'s timer cannot fire while PHP runs, and would fire during a later job.
      _setitimer_js: () => 0,
      // `>>> 0` reads the i32 as unsigned.
      emscripten_resize_heap: (byteCount: number) =>
        byteCount >>> 0 <= MAX_HEAP_BYTES && resizeHeap(byteCount),
      getcontext: () => {
        throw new FiberUnsupportedError();
      },
    },
  };
}
