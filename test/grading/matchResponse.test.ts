import { expect, test } from 'vitest';
import { findResponseMismatch } from '../../core/grading/matchResponse';

const page = {
  status: 200,
  headers: {
    'content-type': ['text/html; charset=UTF-8'],
    'set-cookie': ['theme=dark; httponly'],
  },
  body: '<ul>\n  <li>\n Green   tea </li>\n</ul>\n',
};

test.each([
  { headers: { 'content-type': 'text/html' } },
  { headersContain: { 'set-cookie': ['theme=dark', 'HttpOnly'] } },
  { headersAbsent: ['location'] },
  { bodyContains: ['<ul><li>Green tea</li>'] },
  { bodyOmits: ['Greentea'] },
])('the page matches %j', expected => {
  expect(findResponseMismatch(expected, page)).toBeNull();
});

test.each([
  [{ status: 303 }, 'The status should be 303, but it was 200.'],
  [{ headers: { location: '/' } }, 'The Location header should be “/”, but it is missing.'],
  [
    { headersContain: { 'set-cookie': ['Secure'] } },
    'The Set-Cookie header should include “Secure”.',
  ],
  [{ headersAbsent: ['set-cookie'] }, 'The response should have no Set-Cookie header.'],
  [{ bodyContains: ['green tea'] }, 'The response should include “green tea”.'],
  [{ bodyOmits: ['<li>'] }, 'The response should not include “<li>”.'],
  [{ body: '' }, 'Your code should print nothing here.'],
  [{ json: null }, 'The response is not valid JSON.'],
])('the page does not match %j', (expected, message) => {
  expect(findResponseMismatch(expected, page)).toBe(message);
});

test.each([
  ['{ "b": [1], "a": 1.0 }', null],
  ['{"a":1,"b":["1"]}', 'The JSON differs at “b.0”.'],
  ['{"a":1,"b":{"0":1}}', 'The JSON differs at “b”.'],
  ['{"a":1,"b":[1],"c":2}', 'The JSON differs at “c”.'],
])('the body %s is compared as data', (body, message) => {
  expect(findResponseMismatch({ json: { a: 1, b: [1] } }, { ...page, body })).toBe(message);
});
