import { describe, expect, it } from 'vitest';
import { explainRun } from '../../core/help/explainRun';
import { readHelpFixtures, setUpPhp } from '../support/helpFixtures';
import { findParseErrors, listMutations, MUTATION_KINDS } from '../support/phpMutations';

const php = setUpPhp();

describe('a sound program with one character deleted', () => {
  it.each(MUTATION_KINDS)('has the line of a missing %s marked 95 times in 100', async kind => {
    const mutations = readHelpFixtures('programs').flatMap(({ text }) => listMutations(text, kind));
    const rejected = await findParseErrors(php, mutations);
    const marked = rejected.filter(({ code, result, expectedLines }) =>
      expectedLines.includes(explainRun(code, result).line),
    );
    expect(marked.length / rejected.length).toBeGreaterThanOrEqual(0.95);
  });
});
