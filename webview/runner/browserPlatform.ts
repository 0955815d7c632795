import type { WorkerPlatform } from './phpWorker';
import type { WorkerEvent } from './workerProtocol';

/** Set by interpreter.js. A file:// page can load scripts, but cannot fetch files or workers. */
declare const phpInterpreter: { workerSource: string; wasmBase64: string };

/**
 * DecompressionStream came with iOS 16.4. structuredClone came with Chromium 98, just after the
 * 'wasm-unsafe-eval' of this page's policy. iOS's Lockdown Mode removes WebAssembly.
 */
export function isBrowserSupported(): boolean {
  return ['WebAssembly', 'DecompressionStream', 'structuredClone'].every(
    name => name in globalThis,
  );
}

export function createBrowserPlatform(): WorkerPlatform {
  const workerUrl = URL.createObjectURL(
    new Blob([phpInterpreter.workerSource], { type: 'text/javascript' }),
  );
  return {
    wasm: phpInterpreter.wasmBase64,
    spawnThread(handleEvent) {
      const worker = new Worker(workerUrl);
      worker.onmessage = (event: MessageEvent<WorkerEvent>) => handleEvent(event.data);
      worker.onerror = event => handleEvent({ type: 'failed', message: event.message });
      return worker;
    },
  };
}
