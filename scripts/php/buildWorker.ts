import path from 'node:path';
import { build } from 'esbuild';

export const WEBVIEW_TARGETS = ['safari16.4', 'chrome100'];

export const PHP_WASM_PATH = path.join(
  path.dirname(require.resolve('@php-wasm/web-8-5/package.json')),
  'asyncify/8_5_10/php_8_5.wasm',
);

/** Bundles the PHP worker into one classic script, in memory, so concurrent builds share nothing. */
export async function buildWorkerSource(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../../webview/runner/worker/main.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: WEBVIEW_TARGETS,
    // The worker receives the interpreter in a message, so the glue's own import of it is unused.
    loader: { '.php': 'text', '.wasm': 'empty' },
    // @php-wasm has Node-only imports and an eval() in code that never runs here.
    external: ['events', 'worker_threads'],
    logOverride: { 'direct-eval': 'silent' },
  });
  return outputFiles.map(file => file.text).join('');
}
