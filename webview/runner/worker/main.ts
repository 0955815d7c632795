import { toUint8Array } from 'js-base64';
import type { WasmSource, WorkerCommand, WorkerJob } from '../workerProtocol';
import { executeJob } from './executeJob';
import { createPhpInstance, type PhpInstance } from './phpInstance';
import { postEvent } from './postEvent';

let wasmModule: WebAssembly.Module;
let nextInstance: Promise<PhpInstance>;

async function compileWasm(wasm: WasmSource): Promise<WebAssembly.Module> {
  if (typeof wasm !== 'string') return wasm;
  const bytes = new Blob([toUint8Array(wasm) as Uint8Array<ArrayBuffer>])
    .stream()
    .pipeThrough(new DecompressionStream('gzip'));
  return WebAssembly.compileStreaming(
    new Response(bytes, { headers: { 'content-type': 'application/wasm' } }),
  );
}

async function loadInterpreter(wasm: WasmSource): Promise<void> {
  wasmModule = await compileWasm(wasm);
  nextInstance = createPhpInstance(wasmModule);
  await nextInstance;
  postEvent({ type: 'ready' });
}

/** A used instance keeps files, sessions and connections, so each job gets a new one. */
async function runJob(job: WorkerJob): Promise<void> {
  const instance = await nextInstance;
  postEvent({ type: 'finished', summary: await executeJob(instance, job) });
  nextInstance = createPhpInstance(wasmModule);
  await nextInstance;
}

// The supervisor sends 'load' once, and then one job at a time.
globalThis.onmessage = ({ data: command }: MessageEvent<WorkerCommand>) => {
  const completion = command.type === 'load' ? loadInterpreter(command.wasm) : runJob(command.job);
  completion.catch((error: unknown) =>
    postEvent({
      type: 'failed',
      message: error instanceof Error ? error.message : JSON.stringify(error),
    }),
  );
};

// When a script is aborted, @php-wasm/universal also rejects internal promises that nothing awaits.
globalThis.onunhandledrejection = event => event.preventDefault();
