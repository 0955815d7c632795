import { ENTRY_SCRIPT, SANDBOX_DIRECTORY } from '../paths';
import type { WasmChunk, WorkerCommand, WorkerJob } from '../workerProtocol';
import { executeJob } from './executeJob';
import { requestGarbageCollection } from './garbageCollection';
import { createPhpInstance, type PhpInstance } from './phpInstance';
import { postEvent } from './postEvent';
import { createWasmCompiler, type WasmCompiler } from './wasmCompiler';

const WARM_UP_DELAY_MS = 250;

let wasmCompiler: WasmCompiler | undefined;
let wasmModule: WebAssembly.Module;
let nextInstance: Promise<PhpInstance>;
let warmUpTimer: ReturnType<typeof setTimeout> | undefined;

/** Engines compile each function at its first call, which would slow the learner's first run. */
async function runEmptyScript(): Promise<void> {
  const { php } = await createPhpInstance(wasmModule);
  php.writeFile(ENTRY_SCRIPT, '');
  // prepend.php requires setup.php, and an error here would reach the first job's stderr.
  php.writeFile(`${SANDBOX_DIRECTORY}/setup.php`, '');
  await php.cli(['php', ENTRY_SCRIPT]);
}

async function loadModule(module: WebAssembly.Module): Promise<void> {
  wasmModule = module;
  nextInstance = createPhpInstance(wasmModule);
  await nextInstance;
  postEvent({ type: 'ready' });
  warmUpTimer = setTimeout(() => void runEmptyScript(), WARM_UP_DELAY_MS);
}

async function loadChunk(chunk: WasmChunk): Promise<void> {
  wasmCompiler ??= createWasmCompiler();
  wasmCompiler.addChunk(chunk);
  if (chunk.isLast) await loadModule(await wasmCompiler.module);
}

/** A used instance keeps files, sessions and connections, so each job gets a new one. */
async function runJob(job: WorkerJob): Promise<void> {
  clearTimeout(warmUpTimer);
  postEvent({ type: 'finished', summary: await executeJob(await nextInstance, job) });
  requestGarbageCollection();
  nextInstance = createPhpInstance(wasmModule);
}

function handleCommand(command: WorkerCommand): Promise<void> {
  switch (command.type) {
    case 'wasmModule':
      return loadModule(command.module);
    case 'wasmChunk':
      return loadChunk(command);
    case 'run':
      return runJob(command.job);
  }
}

globalThis.onmessage = (event: MessageEvent<WorkerCommand>) => {
  handleCommand(event.data).catch((error: unknown) =>
    postEvent({
      type: 'failed',
      message: error instanceof Error ? error.message : JSON.stringify(error),
    }),
  );
};

// When a script is aborted, @php-wasm/universal also rejects internal promises that nothing awaits.
globalThis.onunhandledrejection = event => event.preventDefault();
