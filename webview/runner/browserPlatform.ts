import type { WorkerPlatform } from './phpWorker';
import type { WorkerCommand, WorkerEvent } from './workerProtocol';

/**
 * A file:// page can load scripts, but cannot fetch files or workers. interpreter.js defines this
 * object, and each script of `wasmChunkFiles` adds its part to `wasmChunks`.
 */
declare const phpInterpreter: {
  phpWorkerSource: string;
  decompressWorkerSource: string;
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

function createScriptUrl(source: string): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

function decompressInWorker(workerUrl: string, base64: Promise<string>): Promise<ArrayBuffer> {
  const worker = new Worker(workerUrl);
  return new Promise<ArrayBuffer>((resolve, reject) => {
    worker.onmessage = (event: MessageEvent<ArrayBuffer>) => resolve(event.data);
    worker.onerror = event => reject(new Error(event.message));
    base64.then(text => worker.postMessage(text), reject);
  }).finally(() => worker.terminate());
}

export function createBrowserPlatform(): WorkerPlatform {
  const phpWorkerUrl = createScriptUrl(phpInterpreter.phpWorkerSource);
  const decompressWorkerUrl = createScriptUrl(phpInterpreter.decompressWorkerSource);
  const compressedChunks = phpInterpreter.wasmChunkFiles.map(loadWasmChunk);

  async function sendWasm(worker: Worker): Promise<void> {
    const chunks = compressedChunks.map(chunk => decompressInWorker(decompressWorkerUrl, chunk));
    for (const chunk of chunks) {
      const bytes = await chunk;
      const isLast = chunk === chunks.at(-1);
      worker.postMessage({ type: 'wasmChunk', bytes, isLast } satisfies WorkerCommand, [bytes]);
    }
  }

  return {
    spawnThread(handleEvent) {
      const worker = new Worker(phpWorkerUrl);
      worker.onmessage = (event: MessageEvent<WorkerEvent>) => handleEvent(event.data);
      worker.onerror = event => handleEvent({ type: 'failed', message: event.message });
      sendWasm(worker).catch((error: unknown) =>
        handleEvent({ type: 'failed', message: String(error) }),
      );
      return worker;
    },
  };
}
