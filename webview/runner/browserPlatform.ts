import type { WorkerPlatform } from './phpWorker';
import type { WorkerCommand, WorkerEvent } from './workerProtocol';

/**
 * A file:// page can load scripts, but cannot fetch files or workers. interpreter.js defines this
 * object, and each script of `wasmChunkFiles` adds its part to `wasmChunks`.
 */
declare const phpInterpreter: {
  workerSource: string;
  wasmChunkFiles: string[];
  wasmChunks: Record<string, string>;
};

/**
 * DecompressionStream came with iOS 16.4. structuredClone came with Chromium 98, just after the
 * 'wasm-unsafe-eval' of this page's policy. iOS's Lockdown Mode removes WebAssembly.
 */
export function isBrowserSupported(): boolean {
  return ['WebAssembly', 'DecompressionStream', 'structuredClone'].every(
    name => name in globalThis,
  );
}

function loadWasmChunk(fileName: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = fileName;
    script.onload = script.onerror = () => {
      const base64 = phpInterpreter.wasmChunks[fileName];
      if (base64) resolve(base64);
      else reject(new Error(`${fileName} did not load.`));
    };
    document.head.append(script);
  });
}

export function createBrowserPlatform(): WorkerPlatform {
  const workerUrl = URL.createObjectURL(
    new Blob([phpInterpreter.workerSource], { type: 'text/javascript' }),
  );
  const wasmChunks = phpInterpreter.wasmChunkFiles.map(loadWasmChunk);

  async function sendWasm(worker: Worker): Promise<void> {
    for (const chunk of wasmChunks) {
      const isLast = chunk === wasmChunks.at(-1);
      worker.postMessage({
        type: 'wasmChunk',
        base64: await chunk,
        isLast,
      } satisfies WorkerCommand);
    }
  }

  return {
    spawnThread(handleEvent) {
      const worker = new Worker(workerUrl);
      worker.onmessage = (event: MessageEvent<WorkerEvent>) => handleEvent(event.data);
      worker.onerror = event => handleEvent({ type: 'failed', message: event.message });
      sendWasm(worker).catch((error: unknown) =>
        handleEvent({ type: 'failed', message: String(error) }),
      );
      return worker;
    },
  };
}
