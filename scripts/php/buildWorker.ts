import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

export const WEBVIEW_TARGETS = ['safari16.4', 'chrome100'];

export const PHP_WASM_PATH = path.join(
  path.dirname(require.resolve('@php-wasm/web-8-5/package.json')),
  'asyncify/8_5_10/php_8_5.wasm',
);

export const WORKER_BUILD_OPTIONS = {
  bundle: true,
  minify: true,
  write: false,
  format: 'iife',
  target: WEBVIEW_TARGETS,
  // @php-wasm has Node-only imports and an eval() in code that never runs here.
  external: ['events', 'worker_threads'],
  logOverride: { 'direct-eval': 'silent' },
} satisfies BuildOptions;

/** Bundles a worker of webview/runner/ into one classic script, in memory. */
export async function buildWorkerSource(entryFile: string): Promise<string> {
  const { outputFiles } = await build({
    ...WORKER_BUILD_OPTIONS,
    entryPoints: [path.join(__dirname, '../../webview/runner', entryFile)],
    // The worker receives the interpreter in a message, so the glue's own import of it is unused.
    loader: { '.php': 'text', '.wasm': 'empty' },
  });
  return outputFiles.map(file => file.text).join('');
}
