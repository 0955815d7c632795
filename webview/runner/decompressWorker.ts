// Decompresses one chunk of the interpreter. Several of these workers run side by side.
import { toUint8Array } from 'js-base64';

async function decompressChunk(base64: string): Promise<void> {
  const { readable, writable } = new DecompressionStream('gzip');
  const writer = writable.getWriter();
  void writer.write(toUint8Array(base64));
  void writer.close();
  const bytes = await new Response(readable).arrayBuffer();
  postMessage(bytes, { transfer: [bytes] });
}

globalThis.onmessage = (event: MessageEvent<string>) => {
  decompressChunk(event.data).catch(reportError);
};
