import { describe, expect, test } from 'vitest';
import { explainRun } from '../../core/help/explainRun';
import { readHelpFixtures } from '../support/helpFixtures';
import { findParseErrors, listMutations, MUTATION_KINDS } from '../support/phpMutations';
import { runner } from '../support/phpRunner';

describe('a valid program with one character deleted', () => {
  test.each(MUTATION_KINDS)('has the line of a missing %s marked 95 times in 100', async kind => {
    const mutations = readHelpFixtures('programs').flatMap(({ text }) => listMutations(text, kind));
    const rejected = await findParseErrors(runner, mutations);
    const marked = rejected.filter(({ code, result, expectedLines }) =>
      expectedLines.includes(explainRun(code, result).line),
    );
    expect(marked.length / rejected.length).toBeGreaterThanOrEqual(0.95);
  });
});
