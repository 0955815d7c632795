import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareOutput, describeDifference } from '../../core/grading/compareOutput';

test('line endings, trailing spaces and trailing blank lines are ignored', () => {
  const lines = fc.array(fc.stringMatching(/^[a-z ]{0,8}$/));
  fc.assert(
    fc.property(lines, text => {
      expect(compareOutput(text.join('\n'), `${text.join(' \t\r\n')}\n \n`)).toBeNull();
    }),
    { seed: 1 },
  );
});

test.each([
  ['a\nTotal: 36', 'a\nTotal: 63', 2, 8, 'Line 2 first differs at character 8.'],
  ['Tea', ' Tea', 1, 1, 'Line 1 differs only in its spaces.'],
  ['Tea', 'tea', 1, 1, 'Line 1 differs only in its capital letters.'],
  ['Tea', '\nTea', 1, 1, 'Line 1 first differs at character 1.'],
  ['Tea', '', 1, 1, 'Your code printed nothing.'],
  ['', 'Tea', 1, 1, 'Your code should print nothing here.'],
  ['a\nb', 'a', 2, 1, 'Your output stops before line 2.'],
  ['a', 'a\nb', 2, 1, 'Your output should end after line 1.'],
  ['a😀', 'a😁', 1, 2, 'Line 1 first differs at character 2.'],
])('expected %j and actual %j differ at %i:%i', (expected, actual, line, column, message) => {
  const difference = compareOutput(expected, actual);
  expect(difference).toMatchObject({ line, column });
  expect(describeDifference(difference)).toBe(message);
});

test.each(['Tea/nCake', 'Tea\\nCake'])('%s is explained as a mistyped line break', actual => {
  expect(describeDifference(compareOutput('Tea\nCake', actual))).toContain('needs a line break');
});
