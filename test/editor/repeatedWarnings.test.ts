import { describe, expect, test } from 'vitest';
import { collapseRepeatedWarnings } from '../../core/editor/repeatedWarnings';

describe('collapseRepeatedWarnings', () => {
  test('counts the warnings of a loop and keeps the error that follows', () => {
    const stderr = `${'Warning: a\nDeprecated: b\n'.repeat(1200)}Fatal error: c`;
    expect(collapseRepeatedWarnings(stderr)).toBe(
      'Warning: a (1,200 times)\nDeprecated: b (1,200 times)\nFatal error: c',
    );
  });

  test("keeps the script's own repeated log lines", () => {
    expect(collapseRepeatedWarnings('Retrying\nRetrying\n')).toBe('Retrying\nRetrying\n');
  });
});
