import type { ScriptOptions, Workspace } from '../../core/runner/types';

export interface ScriptJob extends ScriptOptions {
  mode: 'script';
  code: string;
}

/** A request as it would cross the wire. Header names are lower case. */
export interface EncodedRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface RequestJob {
  mode: 'request';
  code: string;
  workspace?: Workspace;
  request: EncodedRequest;
  /** Empty for the first request of a visit. */
  fileSnapshot: string;
}

export type WorkerJob = ScriptJob | RequestJob;

/** A part of the interpreter's binary. */
export interface WasmChunk {
  type: 'wasmChunk';
  bytes: ArrayBuffer;
  isLast: boolean;
}

/** First the interpreter, compiled or in chunks, and after 'ready' one job at a time. */
export type WorkerCommand =
  { type: 'wasmModule'; module: WebAssembly.Module } | WasmChunk | { type: 'run'; job: WorkerJob };

export type OutputChannel = 'stdout' | 'stderr';

export interface JobSummary {
  exitOk: boolean;
  ms: number;
  outputCapped: boolean;
  /** The files after a request. Absent if they could not be kept. */
  fileSnapshot?: string;
}

export type WorkerEvent =
  | { type: 'ready' }
  | { type: 'started' }
  /** 'headers' carries the SAPI's JSON: `{status, headers: string[]}`. */
  | { type: OutputChannel | 'headers'; text: string }
  | { type: 'finished'; summary: JobSummary }
  | { type: 'failed'; message: string };
