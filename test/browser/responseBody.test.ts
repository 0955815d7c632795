import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indentJson, splitJsonSpans } from '../../core/browser/json';
import { classifyBody, formatStatus } from '../../core/browser/responseBody';

describe('indentJson', () => {
  test('keeps numbers, escapes and key order as written', () => {
    expect(indentJson('{"9":10.0,"1":9223372036854775807,"url":"a\\/\\u00e9"}')).toBe(
      '{\n  "9": 10.0,\n  "1": 9223372036854775807,\n  "url": "a\\/\\u00e9"\n}',
    );
  });

  test('indents as JSON.stringify does', () => {
    fc.assert(
      fc.property(fc.jsonValue({ maxDepth: 5 }), value => {
        expect(indentJson(JSON.stringify(value, null, '\t'))).toBe(JSON.stringify(value, null, 2));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('grows linearly with nesting depth', () => {
    const text = '['.repeat(2000) + ']'.repeat(2000);
    expect(indentJson(text).length).toBeLessThan(text.length * 30);
  });
});

test('tells JSON names from string values', () => {
  const spans = splitJsonSpans('"a": "b: 1", "c": [-1.5e3, null]');
  expect(spans.filter(span => span.kind !== 'punctuation')).toEqual([
    { kind: 'name', text: '"a":' },
    { kind: 'string', text: '"b: 1"' },
    { kind: 'name', text: '"c":' },
    { kind: 'number', text: '-1.5e3' },
    { kind: 'literal', text: 'null' },
  ]);
});

test.each([
  ['text/html; charset=UTF-8', '{"id":1}', 'html'],
  ['Application/JSON', '{"id":1}', 'json'],
  ['application/problem+json', '{"id":1}', 'json'],
  ['application/json', 'Array{"id":1}', 'invalidJson'],
  ['text/plain', '<b>Hello</b>', 'text'],
  ['application/xml', '<book/>', 'text'],
  ['image/png', '\ufffdPNG', 'none'],
  ['text/html', '\n', 'none'],
])('classifies %s with the body %j as %s', (contentType, body, expectedKind) => {
  const response = { status: 200, headers: { 'content-type': [contentType] }, body };
  expect(classifyBody(response).kind).toBe(expectedKind);
});

test.each([
  [404, '404 Not Found'],
  [299, '299'],
])('formats status %i as %s', (status, expectedText) => {
  expect(formatStatus(status)).toBe(expectedText);
});
