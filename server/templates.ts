import { readFileSync } from 'node:fs';
import path from 'node:path';
import Handlebars from 'handlebars';

/** Compiles a Handlebars file. `{{value}}` is HTML-escaped, and throws if `value` is missing. */
export function loadTemplate<Data>(directory: string, fileName: string): (data: Data) => string {
  const source = readFileSync(path.join(directory, fileName), 'utf8');
  return Handlebars.compile<Data>(source, { strict: true });
}
