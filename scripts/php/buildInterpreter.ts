import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { writeFileAtomically } from '../writeFileAtomically';
import { buildWorkerSource, PHP_WASM_PATH } from './buildWorker';

const cacheDirectory = path.join(__dirname, '../../node_modules/.cache/trunkline');

/** Compressing takes seconds, so the result is cached under the hash of its input. */
async function getCompressedWasm(): Promise<Buffer> {
  const wasm = await readFile(PHP_WASM_PATH);
  const hash = createHash('sha256').update(wasm).digest('hex');
  const cachePath = path.join(cacheDirectory, `${hash}.wasm.gz`);
  if (!existsSync(cachePath)) await writeFileAtomically(cachePath, gzipSync(wasm));
  return readFile(cachePath);
}

/** The source of interpreter.js, which hands the worker and PHP itself to the runner page. */
export async function buildInterpreterScript(): Promise<string> {
  const [workerSource, wasm] = await Promise.all([buildWorkerSource(), getCompressedWasm()]);
  return `var phpInterpreter = ${JSON.stringify({ workerSource, wasmBase64: wasm.toString('base64') })};`;
}
