import path from 'node:path';
import { parseArgs } from 'node:util';
import { explainRun } from '../core/help/explainRun';
import { MAX_OUTPUT_BYTES, TIME_LIMIT_MS } from '../core/runner/limits';
import type { HttpResponse } from '../core/runner/types';
import { formatHeaderLines } from './php/formatHeaderLines';
import { createNodeRunner } from './php/nodeRunner';
import { type FileRun, runFile } from './php/runFile';

function formatResponse({ status, headers, body }: HttpResponse): string {
  return [`HTTP ${status}`, ...formatHeaderLines(headers), '', body, ''].join('\n');
}

function printText({ code, result, responses }: FileRun): void {
  const output = responses ? responses.map(formatResponse).join('\n') : result.stdout;
  if (output) console.log(output.replace(/\n$/, ''));
  if (result.stderr) console.error(result.stderr.trimEnd());
  if (result.timedOut) console.error(`Stopped after ${TIME_LIMIT_MS / 1000} s`);
  if (result.outputCapped) console.error(`Stopped at ${MAX_OUTPUT_BYTES / 1024} KB of output`);
  const help = explainRun(code, result);
  if (help) {
    console.error(`Help${help.line ? ` (line ${help.line})` : ''}: ${help.title}\n${help.text}`);
  }
}

function printJson(file: string, { code, result, responses }: FileRun): void {
  const explanation = explainRun(code, result);
  const help = explanation && {
    line: explanation.line,
    title: explanation.title,
    text: explanation.text,
  };
  console.log(JSON.stringify({ file, ...result, help, responses }));
}

/** The exit code is 1 only if a file could not be run; a script that fails is a result. */
function reportError(error: unknown, prefix = ''): void {
  console.error(prefix + (error instanceof Error ? error.message : String(error)));
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('Usage: npm run php -- [--json] FILE...');

  const runner = await createNodeRunner();
  for (const file of files) {
    if (!values.json && files.length > 1) console.log(`==> ${file} <==`);
    try {
      // npm runs scripts in the project root, and INIT_CWD is where the command was typed.
      const fileRun = await runFile(runner, path.resolve(process.env.INIT_CWD ?? '', file));
      if (values.json) printJson(file, fileRun);
      else printText(fileRun);
    } catch (error) {
      reportError(error, `${file}: `);
    }
  }
  await runner.close();
}

main().catch(reportError);
