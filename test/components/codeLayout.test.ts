import { expect, test } from 'vitest';
import { highlightCode } from '../../src/components/code/highlight';
import { splitAtDifference } from '../../src/components/codeTask/splitAtDifference';
import { buildBlankLines } from '../../src/components/question/blankLines';
import { course } from '../../src/services/course';

test.each(['php', 'html', 'sql', 'json', 'http', 'ini', 'sh', 'text'])(
  'colouring as %s changes no character',
  language => {
    for (const { starterCode } of course.items.flatMap(item => course.getQuestions(item.id))) {
      expect(
        highlightCode(starterCode, language)
          .map(span => span.text)
          .join(''),
      ).toBe(starterCode);
    }
  },
);

test('every blank question shows its code with a slot for each blank and no answer', () => {
  const blanks = course.items
    .flatMap(item => course.getQuestions(item.id))
    .filter(({ type }) => type === 'blank');
  expect(blanks.length).toBeGreaterThan(0);
  for (const question of blanks) {
    const lines = buildBlankLines(question).map(parts =>
      parts.map(part => part.text ?? '___').join(''),
    );
    expect(lines.join('\n')).toBe(question.starterCode.trimEnd());
  }
});

test('only the differing line has its spaces made visible', () => {
  expect(splitAtDifference('a b\nc  d\ne f', { line: 2, column: 3 })).toEqual({
    before: 'a b\nc·',
    marked: '·d',
    after: '\ne f',
  });
});

test('a text that ends before the difference has nothing marked', () => {
  expect(splitAtDifference('a b', { line: 2, column: 1 })).toEqual({
    before: 'a b',
    marked: '',
    after: '',
  });
});
