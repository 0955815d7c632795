import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { explainRun } from '../../core/help/explainRun';
import { runner } from './phpRunner';

/** The files in a subdirectory of test/fixtures/help, as `{name, text}`. */
export function readHelpFixtures(subdirectory) {
  const directory = join(__dirname, '../fixtures/help', subdirectory);
  return readdirSync(directory).map(name => ({
    name,
    text: readFileSync(join(directory, name), 'utf8'),
  }));
}

/** Runs `code` on real PHP and returns its error help. */
export async function getHelp(code, options?) {
  return explainRun(code, await runner.run(code, options), options?.setupCode);
}
