import type { StreamedPHPResponse } from '@php-wasm/universal';
import { MAX_VISIT_BYTES, toMegabytes } from '../../../core/runner/limits';
import { APP_DIRECTORY, SANDBOX_DIRECTORY } from '../paths';
import type { JobSummary, ScriptJob, WorkerJob } from '../workerProtocol';
import { enforceDiskQuota } from './diskQuota';
import { createFileSnapshot, restoreFileSnapshot } from './fileSnapshot';
import { type FileSystem, writeFiles } from './fileSystem';
import { OutputCapError } from './outputWriter';
import type { PhpInstance } from './phpInstance';
import { postEvent } from './postEvent';
import { startRequest } from './startRequest';
import { FiberUnsupportedError } from './wasmImports';

/** Removes a byte-order mark and turns CRLF into LF. */
function normalizeText(text: string): string {
  return text.replace(/^\uFEFF/, '').replaceAll('\r\n', '\n');
}

function writeJobFiles(fileSystem: FileSystem, job: WorkerJob): void {
  if (job.mode === 'request' && job.fileSnapshot) {
    restoreFileSnapshot(fileSystem, job.fileSnapshot);
  } else {
    const { files = {}, database } = job.workspace ?? {};
    writeFiles(fileSystem, APP_DIRECTORY, files);
    if (database) {
      writeFiles(fileSystem, SANDBOX_DIRECTORY, { 'database.json': JSON.stringify(database) });
    }
  }
  writeFiles(fileSystem, APP_DIRECTORY, { 'index.php': normalizeText(job.code) });
}

function startScript(instance: PhpInstance, job: ScriptJob): Promise<StreamedPHPResponse> {
  instance.setStdin(normalizeText(job.stdin ?? ''));
  writeFiles(instance.fileSystem, SANDBOX_DIRECTORY, {
    'setup.php': `<?php ${job.setupCode ?? ''}`,
    'test.php': `<?php ${job.testCode ?? ''}`,
  });
  return instance.php.cli(
    ['php', '-d', `auto_append_file=${SANDBOX_DIRECTORY}/test.php`, 'index.php'],
    { env: job.workspace?.env },
  );
}

function describeAbort(error: unknown): string {
  if (error instanceof FiberUnsupportedError) return 'Fibers are not available in this sandbox.';
  if (error instanceof RangeError && error.message.includes('call stack')) {
    return 'Too much recursion: the calls are nested too deeply.';
  }
  return `PHP could not carry on with this script (${String(error)}).`;
}

function postFatalError(message: string): void {
  postEvent({ type: 'stderr', text: `Fatal error: ${message}\n` });
}

/** Runs `job`, posting its output as it goes. */
export async function executeJob(instance: PhpInstance, job: WorkerJob): Promise<JobSummary> {
  writeJobFiles(instance.fileSystem, job);
  enforceDiskQuota(instance.fileSystem);

  postEvent({ type: 'started' });
  const startedAt = performance.now();
  let exitOk = false;
  let abortError: unknown;
  try {
    const response = await (job.mode === 'script'
      ? startScript(instance, job)
      : startRequest(instance.php, job));
    exitOk = (await response.exitCode) === 0;
  } catch (error) {
    abortError = error;
  }
  const ms = Math.round(performance.now() - startedAt);

  instance.closeOutput();
  const outputCapped = abortError instanceof OutputCapError;
  if (abortError && !outputCapped) postFatalError(describeAbort(abortError));
  if (job.mode === 'script') return { exitOk, ms, outputCapped };

  const fileSnapshot = createFileSnapshot(instance.fileSystem);
  if (fileSnapshot === undefined) {
    postFatalError(
      `A visit can keep ${toMegabytes(MAX_VISIT_BYTES)} MB of files, so this request's changes to files were undone.`,
    );
    exitOk = false;
  }
  return { exitOk, ms, outputCapped, fileSnapshot };
}
