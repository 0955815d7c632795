/** A SQLite file that the sandbox creates from `sql` before the script starts. */
export interface PreparedDatabase {
  fileName: string;
  sql: string;
}

/** A script's files and environment. Paths are relative to the directory of index.php. */
export interface Workspace {
  files?: Record<string, string>;
  database?: PreparedDatabase;
  env?: Record<string, string>;
}

export interface ScriptOptions {
  workspace?: Workspace;
  stdin?: string;
  /** PHP statements that run in the global scope before the script, leaving its line numbers alone. */
  setupCode?: string;
  /** PHP statements that run in the global scope after the script. */
  testCode?: string;
}

export interface RunResult {
  stdout: string;
  /** PHP's diagnostics, as in `Warning: Undefined variable $a in index.php on line 2`. */
  stderr: string;
  exitOk: boolean;
  ms: number;
  timedOut: boolean;
  outputCapped: boolean;
}

export interface Upload {
  field: string;
  fileName: string;
  contentType: string;
  base64: string;
}

export interface HttpRequest {
  method: string;
  /** Path and query string, starting with `/`. */
  path: string;
  headers?: Record<string, string>;
  body?: string;
  /** Form fields in order. Sent URL-encoded, or as multipart when `uploads` is present. */
  form?: [name: string, value: string][];
  uploads?: Upload[];
}

export interface HttpResponse {
  status: number;
  /** Values by lower-case header name. */
  headers: Record<string, string[]>;
  body: string;
}

/** The state that persists between the requests of a visit. The runner itself is stateless. */
export interface VisitState {
  /** Serialized in-memory files: sessions, uploads, SQLite databases. */
  fileSnapshot: string;
  /** Serialized cookie jar; null is a browser with no cookies. */
  cookieJar: string | null;
}

export interface RequestOptions {
  workspace?: Workspace;
  /** The state that the previous request returned. Omit it to start a new visit. */
  visit?: VisitState;
}

export interface HttpExchange {
  request: HttpRequest;
  response: HttpResponse;
  result: RunResult;
  /** The Cookie header that was sent with `request`, or an empty string. */
  cookieHeader: string;
  /** The unexpired cookies that the browser holds after this response. */
  cookies: { name: string; value: string }[];
  visit: VisitState;
}

/** Runs `code` as index.php, each time on a new PHP instance. */
export interface PhpRunner {
  run(code: string, options?: ScriptOptions): Promise<RunResult>;
  /** Sends one request. Redirects are not followed. */
  request(code: string, request: HttpRequest, options?: RequestOptions): Promise<HttpExchange>;
}
