import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

/** `serverUrl` is proxied at /api. With null, the page hands in the in-memory backend. */
export function getViteOptions(serverUrl: string | null): InlineConfig {
  const rewrite = (url: string) => url.slice('/api'.length);
  return {
    configFile: path.join(__dirname, 'vite.config.mts'),
    define: { 'import.meta.env.VITE_HAS_SERVER': JSON.stringify(String(serverUrl !== null)) },
    server: { proxy: serverUrl ? { '/api/': { target: serverUrl, rewrite } } : {} },
  };
}

/** Vite's preview server would compress 30 MB again for every page that a test opens. */
const noCompressionPlugin: Plugin = {
  name: 'no-compression',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export interface BundledApp {
  url: string;
  close(): Promise<void>;
}

/** Bundles the browser entry and serves it on a free port, for tests and benchmarks. */
export async function serveBundledApp(
  serverUrl: string | null,
  mode: 'development' | 'production',
): Promise<BundledApp> {
  // Vite reads NODE_ENV, not `mode`, to choose React's build.
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'trunkline-web-'));
  const options: InlineConfig = {
    ...getViteOptions(serverUrl),
    mode,
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
    plugins: [noCompressionPlugin],
  };
  await build(options);
  const server = await preview(options);
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
