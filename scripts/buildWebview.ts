import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { buildWebviewPage, WEBVIEW_SOURCE_DIRECTORY } from './buildWebviewPage';

const requestedPages = process.argv.slice(2);
const allPages = readdirSync(WEBVIEW_SOURCE_DIRECTORY).filter(name =>
  existsSync(path.join(WEBVIEW_SOURCE_DIRECTORY, name, 'index.html')),
);
void Promise.all((requestedPages.length > 0 ? requestedPages : allPages).map(buildWebviewPage));
