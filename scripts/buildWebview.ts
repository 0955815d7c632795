import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const sourceDirectory = path.join(__dirname, '../webview');
const outputDirectory = path.join(__dirname, '../generated/webview');

/** Bundles webview/<pageName>/ into a classic script, since file:// pages cannot load modules. */
async function buildPage(pageName: string): Promise<void> {
  await build({
    entryPoints: ['index.html', 'main.ts'].map(file => path.join(sourceDirectory, pageName, file)),
    outdir: path.join(outputDirectory, pageName),
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.html': 'copy', '.ttf': 'dataurl' },
  });
}

const requestedPages = process.argv.slice(2);
const allPages = readdirSync(sourceDirectory).filter(name =>
  existsSync(path.join(sourceDirectory, name, 'index.html')),
);
void Promise.all((requestedPages.length > 0 ? requestedPages : allPages).map(buildPage));
