import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fitName,
  MAX_NAME_FONT_SIZE,
  NAME_BOX,
  NAME_LINE_HEIGHT,
} from '../../core/certificate/fitName';

const measureText = text => [...text].length * 0.6;
const names = fc
  .string({ unit: fc.constantFrom('a', 'W', ' ', '-', '𠮷', 'ि'), maxLength: 78, size: 'max' })
  .map(middle => `A${middle}z`);

function assertForAllNames(check) {
  fc.assert(
    fc.property(names, name => check(fitName(name, measureText), name)),
    { seed: 7 },
  );
}

test('a short name has one line at full size', () => {
  expect(fitName('Ana Ruiz', measureText)).toEqual({
    lines: ['Ana Ruiz'],
    fontSize: MAX_NAME_FONT_SIZE,
  });
});

test('a long name breaks between the words nearest its middle', () => {
  expect(fitName('Maria Fernanda de los Santos Villaverde Mendoza', measureText).lines).toEqual([
    'Maria Fernanda de los',
    'Santos Villaverde Mendoza',
  ]);
});

test('every name fits the name box', () => {
  assertForAllNames(({ lines, fontSize }) => {
    expect(Math.max(...lines.map(measureText)) * fontSize).toBeLessThan(NAME_BOX.width + 0.01);
    expect(lines.length * fontSize * NAME_LINE_HEIGHT).toBeLessThanOrEqual(NAME_BOX.height);
  });
});

test('no character but a space is dropped', () => {
  assertForAllNames(({ lines }, name) => {
    expect(lines.join('').replaceAll(' ', '')).toBe(name.replaceAll(' ', ''));
  });
});

test('a break inside a word keeps a mark with its letter', () => {
  expect(fitName('कि'.repeat(39), measureText).lines).toEqual(['कि'.repeat(19), 'कि'.repeat(20)]);
});
