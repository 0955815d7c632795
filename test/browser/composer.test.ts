import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createRequestDraft, requestDraftSchema } from '../../core/browser/composer';

function parseDraft(fields) {
  const draft = { ...createRequestDraft({ method: 'POST', path: '/books' }), ...fields };
  const { output, issues } = v.safeParse(requestDraftSchema, draft);
  return { request: output, errors: issues && v.flatten(issues).nested };
}

test('sends valid JSON unchanged, with its Content-Type', () => {
  const body = '{"title": "The “Best” Book", "price": 10.0}';
  expect(parseDraft({ body }).request).toEqual({
    method: 'POST',
    path: '/books',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
});

test.each([
  ['{“title”:\u00a0“Ana’s book”}', '{"title": "Ana’s book"}'],
  ['{“title”: "The “Best” Book"}', '{"title": "The “Best” Book"}'],
  ['{"title”: "Emma”}', '{"title": "Emma"}'],
])('straightens the delimiters of %s', (body, expectedBody) => {
  expect(parseDraft({ body }).request.body).toBe(expectedBody);
});

test.each([
  ["{'title': 'Emma'}", 'not single ones'],
  ['{"year": 1815,}', 'Remove the comma'],
  ['{title: "Emma"}', 'each name in double quotes'],
  ['{"title": Emma}', 'text in double quotes'],
  ['{"title": "Emma}', 'not closed'],
  ['{"title" => "Emma"}', 'Put a colon'],
  ['{"title": "Emma" "year": 1815}', 'comma or a colon is missing'],
  ['{"title": "Emma"', 'Check its brackets'],
  ['title=Emma', 'x-www-form-urlencoded'],
])('names the mistake in %s', (body, expectedAdvice) => {
  expect(parseDraft({ body }).errors).toEqual({ body: [expect.stringContaining(expectedAdvice)] });
});

test('sends invalid JSON when allowInvalidJson is set', () => {
  expect(parseDraft({ body: '{oops', allowInvalidJson: true }).errors).toBeUndefined();
});

test('parses header lines with CRLF, blank lines, padding and a repeated name', () => {
  const headers = ' Accept : text/html\r\n\r\naccept:*/*\r\nReferer: http://localhost/ ';
  expect(parseDraft({ headers }).request.headers).toEqual({
    Accept: 'text/html, */*',
    Referer: 'http://localhost/',
  });
});

test('names the line of a malformed header', () => {
  expect(parseDraft({ headers: 'Accept: */*\nBearer abc' }).errors).toEqual({
    headers: [expect.stringContaining('Line 2')],
  });
});

test('rejects the URL of another host', () => {
  expect(parseDraft({ path: 'https://example.com/books' }).errors).toEqual({
    path: [expect.stringContaining('Type a path')],
  });
});

test('omits the body of a GET request', () => {
  expect(parseDraft({ method: 'GET', body: '{oops' }).request).toEqual({
    method: 'GET',
    path: '/books',
    headers: {},
  });
});

test('resends a form as a URL-encoded body', () => {
  const draft = createRequestDraft({ method: 'POST', path: '/', form: [['item', 'Green tea']] });
  expect(parseDraft(draft).request).toMatchObject({
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: 'item=Green+tea',
  });
});
