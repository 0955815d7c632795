import { toUint8Array } from 'js-base64';
import type { WasmChunk } from '../workerProtocol';

export interface WasmCompiler {
  addChunk(chunk: WasmChunk): void;
  /** Settles after the last chunk, and carries any error of the stream. */
  module: Promise<WebAssembly.Module>;
}

/** Decompresses and compiles each chunk while the page is still loading the next ones. */
export function createWasmCompiler(): WasmCompiler {
  const { readable, writable } = new DecompressionStream('gzip');
  const writer = writable.getWriter();
  return {
    addChunk({ base64, isLast }) {
      void writer.write(toUint8Array(base64));
      if (isLast) void writer.close();
    },
    module: WebAssembly.compileStreaming(
      new Response(readable, { headers: { 'content-type': 'application/wasm' } }),
    ),
  };
}
