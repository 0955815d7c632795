import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { explainRun } from '../../core/help/explainRun';
import { createNodeRunner } from '../../scripts/php/nodeRunner';

/** The files in a subdirectory of test/fixtures/help, as `{name, text}`. */
export function readHelpFixtures(subdirectory) {
  const directory = join(__dirname, '../fixtures/help', subdirectory);
  return readdirSync(directory).map(name => ({
    name,
    text: readFileSync(join(directory, name), 'utf8'),
  }));
}

/** Starts real PHP for the current test file. */
export function setUpPhp() {
  let runner;
  beforeAll(async () => {
    runner = await createNodeRunner({ concurrency: 1 });
  });
  afterAll(() => runner.close());
  return {
    run: (code, options?) => runner.run(code, options),
    request: (code, request) => runner.request(code, request),
    getHelp: async (code, options?) =>
      explainRun(code, await runner.run(code, options), options?.setupCode),
  };
}
