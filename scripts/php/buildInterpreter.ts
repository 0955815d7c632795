import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { buildWorkerSource, PHP_WASM_PATH } from './buildWorker';

/** Each chunk is compressed alone, so that this many cores can decompress at once. */
const CHUNK_COUNT = 4;

async function buildChunkScript(wasm: Buffer, chunkIndex: number): Promise<[string, string]> {
  const chunkSize = Math.ceil(wasm.length / CHUNK_COUNT);
  const chunk = wasm.subarray(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize);
  const base64 = (await promisify(gzip)(chunk)).toString('base64');
  const fileName = `wasm-${chunkIndex}.js`;
  return [fileName, `phpInterpreter.wasmChunks["${fileName}"] = "${base64}";`];
}

/** The scripts, by file name, that webview/runner/browserPlatform.ts loads the workers and PHP from. */
export async function buildInterpreterScripts(): Promise<Record<string, string>> {
  const wasm = await readFile(PHP_WASM_PATH);
  const chunkScripts = Object.fromEntries(
    await Promise.all(
      Array.from({ length: CHUNK_COUNT }, (_, index) => buildChunkScript(wasm, index)),
    ),
  );
  const interpreter = {
    phpWorkerSource: await buildWorkerSource('worker/main.ts'),
    decompressWorkerSource: await buildWorkerSource('decompressWorker.ts'),
    wasmChunkFiles: Object.keys(chunkScripts),
    wasmChunks: {},
  };
  return {
    ...chunkScripts,
    'interpreter.js': `var phpInterpreter = ${JSON.stringify(interpreter)};`,
  };
}
