import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';

const MAIN_PATH = path.join(__dirname, '../../server/main.ts');

export interface ServerProcess {
  url: string;
  /** Resolves with the exit code, or null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point on a free port. Rejects with its stderr if it exits instead. */
export async function startServerProcess(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const listeningUrl = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    readText(child.stderr).then(stderr => reject(new Error(stderr)), reject);
  });
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
