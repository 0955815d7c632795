import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_CHUNK_LENGTH, MAX_CHUNK_LINES, splitIntoChunks } from '../../core/editor/outputChunks';

describe('splitIntoChunks', () => {
  test('returns no chunk for no output', () => {
    expect(splitIntoChunks('')).toEqual([]);
  });

  test('keeps every line, blank ones included', () => {
    const lineLists = fc.array(fc.string({ maxLength: 120, size: 'max' }), {
      minLength: 1,
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(lineLists, lines => {
        const text = lines.join('\n');
        expect(splitIntoChunks(`${text}\n`).join('\n')).toBe(text);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('groups 30,000 short lines by the line limit', () => {
    expect(splitIntoChunks('x\n'.repeat(30_000))).toHaveLength(30_000 / MAX_CHUNK_LINES);
  });

  test('splits one 64 KB line by the length limit', () => {
    const line = 'abcd'.repeat(16_384);
    const chunks = splitIntoChunks(line);
    expect(chunks.join('')).toBe(line);
    expect(Math.max(...chunks.map(chunk => chunk.length))).toBe(MAX_CHUNK_LENGTH);
  });

  test('never splits a surrogate pair', () => {
    const chunks = splitIntoChunks(`a${'🐘'.repeat(5000)}`);
    expect(chunks.map(chunk => chunk.isWellFormed())).toEqual([true, true, true]);
  });
});
