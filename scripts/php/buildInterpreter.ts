import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { writeFileAtomically } from '../writeFileAtomically';
import { buildWorkerSource, PHP_WASM_PATH } from './buildWorker';

const CHUNK_BYTES = 1024 * 1024;
const cacheDirectory = path.join(__dirname, '../../node_modules/.cache/trunkline');

/** Compressing takes seconds, so the result is cached under the hash of its input. */
async function getCompressedWasm(): Promise<Buffer> {
  const wasm = await readFile(PHP_WASM_PATH);
  const hash = createHash('sha256').update(wasm).digest('hex');
  const cachePath = path.join(cacheDirectory, `${hash}.wasm.gz`);
  if (!existsSync(cachePath)) await writeFileAtomically(cachePath, gzipSync(wasm));
  return readFile(cachePath);
}

/** The scripts, by file name, that webview/runner/browserPlatform.ts loads the worker and PHP from. */
export async function buildInterpreterScripts(): Promise<Record<string, string>> {
  const [workerSource, wasm] = await Promise.all([buildWorkerSource(), getCompressedWasm()]);
  const chunkScripts: Record<string, string> = {};
  for (let offset = 0; offset < wasm.length; offset += CHUNK_BYTES) {
    const fileName = `wasm-${offset / CHUNK_BYTES}.js`;
    const base64 = wasm.toString('base64', offset, offset + CHUNK_BYTES);
    chunkScripts[fileName] = `phpInterpreter.wasmChunks["${fileName}"] = "${base64}";`;
  }
  const interpreter = { workerSource, wasmChunkFiles: Object.keys(chunkScripts), wasmChunks: {} };
  return {
    ...chunkScripts,
    'interpreter.js': `var phpInterpreter = ${JSON.stringify(interpreter)};`,
  };
}
