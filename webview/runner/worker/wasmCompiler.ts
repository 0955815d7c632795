import type { WasmChunk } from '../workerProtocol';

export interface WasmCompiler {
  addChunk(chunk: WasmChunk): void;
  /** Settles after the last chunk, and carries any error of the stream. */
  module: Promise<WebAssembly.Module>;
}

/** Compiles each chunk while the next ones are still being decompressed. */
export function createWasmCompiler(): WasmCompiler {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  return {
    addChunk({ bytes, isLast }) {
      void writer.write(new Uint8Array(bytes));
      if (isLast) void writer.close();
    },
    module: WebAssembly.compileStreaming(
      new Response(readable, { headers: { 'content-type': 'application/wasm' } }),
    ),
  };
}
