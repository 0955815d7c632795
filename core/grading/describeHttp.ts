import type { RequestStep, ResponseExpectation } from '../course/types';
import type { HttpResponse } from '../runner/types';
import { normalizeOutput } from './compareOutput';
import { parseJson } from './json';

const CAPTURE_LABELS = {
  field: 'Has an input named',
  json: 'Has a JSON value at',
  cookie: 'Sets the cookie',
  header: 'Has the header',
};

/** Capitalizes a header name, as in `Content-Type`. */
export function formatHeaderName(name: string): string {
  return name.replace(/\b[a-z]/g, letter => letter.toUpperCase());
}

function formatHeaders(headers: Record<string, string> = {}): string[] {
  return Object.entries(headers).map(([name, value]) => `${formatHeaderName(name)}: ${value}`);
}

function formatJson(data: unknown): string {
  return JSON.stringify(data, null, 2);
}

/** Formats a step's request for the learner. The first line holds the method and path. */
export function describeRequest({
  request,
  newVisitor,
}: Pick<RequestStep, 'request' | 'newVisitor'>): string {
  const { method, path, headers, form = [], uploads = [], body } = request;
  return [
    `${method} ${path}`,
    ...(newVisitor ? ['(a new visitor, with no cookies)'] : []),
    ...formatHeaders(headers),
    ...form.map(([name, value]) => `${name} = "${value}"`),
    ...uploads.map(upload => `${upload.field} = file ${upload.fileName} (${upload.contentType})`),
    ...(body ? [body] : []),
  ].join('\n');
}

/** Formats a step's `expected` and `captures`, one assertion per line. */
export function describeExpectation({ expected, captures }: RequestStep): string {
  const { status, headersContain = {}, headersAbsent = [], body, json } = expected;
  const { bodyContains = [], bodyOmits = [] } = expected;
  const lines = [
    ...(status === undefined ? [] : [`Status ${status}`]),
    ...formatHeaders(expected.headers),
    ...Object.entries(headersContain).map(
      ([name, parts]) => `${formatHeaderName(name)} includes: ${parts.join(', ')}`,
    ),
    ...headersAbsent.map(name => `No ${formatHeaderName(name)} header`),
    ...captures.map(capture => `${CAPTURE_LABELS[capture.source]} ${capture.key}`),
    ...bodyContains.map(text => `Includes: ${text}`),
    ...bodyOmits.map(text => `Leaves out: ${text}`),
    ...(body === undefined ? [] : [normalizeOutput(body) || 'An empty body']),
    ...(json === undefined ? [] : [formatJson(json)]),
  ];
  return lines.join('\n') || 'Any response without an error';
}

/** Formats `response` with the headers that `expected` names, so that the two line up. */
export function describeResponse(response: HttpResponse, expected: ResponseExpectation): string {
  const headerNames = new Set([
    ...Object.keys({ ...expected.headers, ...expected.headersContain }),
    ...(expected.headersAbsent ?? []),
    'location',
  ]);
  const headerLines = [...headerNames].flatMap(name =>
    (response.headers[name] ?? []).flatMap(value => formatHeaders({ [name]: value })),
  );
  const data = expected.json === undefined ? undefined : parseJson(response.body);
  const body = data === undefined ? response.body : formatJson(data);
  return normalizeOutput([`Status ${response.status}`, ...headerLines, body].join('\n'));
}
