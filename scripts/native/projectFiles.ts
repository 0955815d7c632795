import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const FONTS_DIRECTORY = 'src/assets/fonts';
export const PAGES_DIRECTORY = 'generated/webview';
export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the full path of each file under `directory` whose path matches `pattern`. */
export function listFiles(directory: string, pattern = /./): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(entry => path.join(directory, entry))
    .filter(file => pattern.test(file) && statSync(file).isFile());
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

/** Returns stdout. Throws, with stderr in the message, on a non-zero exit code. */
export function runCommand(workingDirectory: string, command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
