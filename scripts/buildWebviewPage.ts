import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { buildInterpreterScripts } from './php/buildInterpreter';
import { WEBVIEW_TARGETS } from './php/buildWorker';
import { writeFileAtomically } from './writeFileAtomically';

export const WEBVIEW_SOURCE_DIRECTORY = path.join(__dirname, '../webview');
const outputDirectory = path.join(__dirname, '../generated/webview');

/** An unchanged file is left alone, so that a running dev server does not reload for it. */
async function updateFile(filePath: string, contents: Uint8Array): Promise<void> {
  if (existsSync(filePath) && readFileSync(filePath).equals(contents)) return;
  await writeFileAtomically(filePath, contents);
}

/**
 * Bundles webview/<pageName>/ into a classic script, since file:// pages cannot load modules.
 * Returns the path of the built index.html.
 */
export async function buildWebviewPage(pageName: string): Promise<string> {
  const pageDirectory = path.join(outputDirectory, pageName);
  const { outputFiles } = await build({
    entryPoints: ['index.html', 'main.ts'].map(file =>
      path.join(WEBVIEW_SOURCE_DIRECTORY, pageName, file),
    ),
    outdir: pageDirectory,
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: WEBVIEW_TARGETS,
    loader: { '.html': 'copy', '.ttf': 'dataurl' },
  });
  await Promise.all(outputFiles.map(file => updateFile(file.path, file.contents)));
  if (pageName === 'runner') {
    for (const [fileName, source] of Object.entries(await buildInterpreterScripts())) {
      await updateFile(path.join(pageDirectory, fileName), Buffer.from(source));
    }
  }
  return path.join(pageDirectory, 'index.html');
}
