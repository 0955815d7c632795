import isDeepEqual from 'fast-deep-equal';
import type { ResponseExpectation } from '../course/types';
import type { HttpResponse } from '../runner/types';
import { compareOutput, describeDifference } from './compareOutput';
import { formatHeaderName } from './describeHttp';
import { isJsonContainer, parseJson } from './json';

function normalizeHeaderValue(name: string, value: string): string {
  if (name !== 'content-type') return value.trim();
  return value
    .toLowerCase()
    .replace(/;\s*charset=[^;]*/, '')
    .trim();
}

/** Collapses each run of whitespace, and drops whitespace next to a tag. */
function normalizeMarkup(markup: string): string {
  return markup.replace(/\s+/g, ' ').replace(/ ?([<>]) ?/g, '$1');
}

function findValueMismatch(name: string, expected: string, values: string[]): string | null {
  const isMatch = (value: string) =>
    normalizeHeaderValue(name, value) === normalizeHeaderValue(name, expected);
  if (values.some(isMatch)) return null;
  const actual = values.length === 0 ? 'is missing' : `was “${values.join(', ')}”`;
  return `The ${formatHeaderName(name)} header should be “${expected}”, but it ${actual}.`;
}

function findPartMismatch(name: string, parts: string[], values: string[]): string | null {
  const text = values.join('\n').toLowerCase();
  const missingPart = parts.find(part => !text.includes(part.toLowerCase()));
  if (missingPart === undefined) return null;
  return values.length === 0
    ? `The ${formatHeaderName(name)} header is missing.`
    : `The ${formatHeaderName(name)} header should include “${missingPart}”.`;
}

function findHeaderMismatch(
  { headers = {}, headersContain = {}, headersAbsent = [] }: ResponseExpectation,
  response: HttpResponse,
): string | null {
  const getValues = (name: string) => response.headers[name] ?? [];
  const mismatches = [
    ...Object.entries(headers).map(([name, value]) =>
      findValueMismatch(name, value, getValues(name)),
    ),
    ...Object.entries(headersContain).map(([name, parts]) =>
      findPartMismatch(name, parts, getValues(name)),
    ),
    ...headersAbsent
      .filter(name => getValues(name).length > 0)
      .map(name => `The response should have no ${formatHeaderName(name)} header.`),
  ];
  return mismatches.find(mismatch => mismatch !== null) ?? null;
}

/** Returns the keys that lead to the first difference between two unequal JSON values. */
function findDifferencePath(expected: unknown, actual: unknown): string[] {
  if (!isJsonContainer(expected) || !isJsonContainer(actual)) return [];
  const key = Object.keys({ ...expected, ...actual }).find(
    candidate => !isDeepEqual(expected[candidate], actual[candidate]),
  );
  return key === undefined ? [] : [key, ...findDifferencePath(expected[key], actual[key])];
}

function findJsonMismatch(expected: unknown, body: string): string | null {
  const actual = parseJson(body);
  if (actual === undefined) return 'The response is not valid JSON.';
  if (isDeepEqual(expected, actual)) return null;
  const path = findDifferencePath(expected, actual).join('.');
  return path === '' ? 'The JSON is not what was expected.' : `The JSON differs at “${path}”.`;
}

function findBodyMismatch(expected: ResponseExpectation, body: string): string | null {
  const markup = normalizeMarkup(body);
  const isInBody = (text: string) => markup.includes(normalizeMarkup(text.replace(/\n$/, '')));
  const missingText = expected.bodyContains?.find(text => !isInBody(text));
  if (missingText !== undefined) return `The response should include “${missingText}”.`;
  const forbiddenText = expected.bodyOmits?.find(isInBody);
  if (forbiddenText !== undefined) return `The response should not include “${forbiddenText}”.`;
  const difference = expected.body === undefined ? null : compareOutput(expected.body, body);
  if (difference) return describeDifference(difference);
  return expected.json === undefined ? null : findJsonMismatch(expected.json, body);
}

/** Describes the first mismatch between `response` and `expected`, or returns null. */
export function findResponseMismatch(
  expected: ResponseExpectation,
  response: HttpResponse,
): string | null {
  if (expected.status !== undefined && response.status !== expected.status) {
    return `The status should be ${expected.status}, but it was ${response.status}.`;
  }
  return findHeaderMismatch(expected, response) ?? findBodyMismatch(expected, response.body);
}
