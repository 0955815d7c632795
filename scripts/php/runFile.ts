import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';
import type {
  HttpRequest,
  HttpResponse,
  PhpRunner,
  RunResult,
  VisitState,
} from '../../core/runner/types';

const requestsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      method: v.optional(v.string(), 'GET'),
      path: v.string(),
      headers: v.optional(v.record(v.string(), v.string())),
      body: v.optional(v.string()),
    }),
  ),
);

export interface FileRun {
  code: string;
  /** For a series of requests: their outputs joined and their times added. */
  result: RunResult;
  responses?: HttpResponse[];
}

/** TextDecoder drops a byte-order mark. */
function readText(file: string): string {
  return new TextDecoder().decode(readFileSync(file));
}

function readRequests(file: string): HttpRequest[] {
  const parsed = v.safeParse(requestsSchema, readText(file));
  if (!parsed.success) {
    throw new Error(
      `${file} must hold [{method, path, headers?, body?}].\n${v.summarize(parsed.issues)}`,
    );
  }
  return parsed.output;
}

async function runRequests(
  runner: PhpRunner,
  code: string,
  requests: HttpRequest[],
): Promise<FileRun> {
  const results: RunResult[] = [];
  const responses: HttpResponse[] = [];
  let visit: VisitState | undefined;
  for (const request of requests) {
    const exchange = await runner.request(code, request, { visit });
    visit = exchange.visit;
    results.push(exchange.result);
    responses.push(exchange.response);
  }
  const result = {
    stdout: results.map(({ stdout }) => stdout).join(''),
    stderr: results.map(({ stderr }) => stderr).join(''),
    exitOk: results.every(({ exitOk }) => exitOk),
    ms: results.reduce((total, { ms }) => total + ms, 0),
    timedOut: results.some(({ timedOut }) => timedOut),
    outputCapped: results.some(({ outputCapped }) => outputCapped),
  };
  return { code, result, responses };
}

/** Runs x.php with x.stdin as its input, or as a web page if x.requests.json exists. */
export async function runFile(runner: PhpRunner, file: string): Promise<FileRun> {
  const code = readText(file);
  const stem = file.replace(/\.php$/i, '');
  const requestsFile = `${stem}.requests.json`;
  if (existsSync(requestsFile)) return runRequests(runner, code, readRequests(requestsFile));

  const stdinFile = `${stem}.stdin`;
  const stdin = existsSync(stdinFile) ? readText(stdinFile) : undefined;
  return { code, result: await runner.run(code, { stdin }) };
}
