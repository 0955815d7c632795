import * as v from 'valibot';
import type { HttpRequest } from '../runner/types';
import { resolveAddress } from './addresses';
import { encodeForm } from './forms';
import { findJsonMistake, repairJson } from './jsonInput';

export const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;
export type Method = (typeof METHODS)[number];

const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+)\s*:(.*)$/;

export function canHaveBody(method: Method): boolean {
  return method !== 'GET';
}

function findHeaderName(names: Iterable<string>, name: string): string | undefined {
  return [...names].find(candidate => candidate.toLowerCase() === name.toLowerCase());
}

const pathSchema = v.pipe(
  v.string(),
  v.transform(address => resolveAddress(address, '/')?.path),
  v.string('Requests go to your own script. Type a path, such as /books.'),
);

const headersSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const text = dataset.value.replace(/[“”]/g, '"').replace(/\u00a0/g, ' ');
    const headers = new Map<string, string>();
    for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
      if (line.trim() === '') continue;
      const [, typedName, typedValue = ''] = HEADER_LINE.exec(line.trim()) ?? [];
      if (typedName === undefined) {
        const message = `Line ${index + 1} needs a one-word name, a colon and a value, as in Accept: text/html.`;
        addIssue({ message });
        return NEVER;
      }
      const name = findHeaderName(headers.keys(), typedName) ?? typedName;
      const value = typedValue.trim();
      headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
    }
    return Object.fromEntries(headers);
  }),
);

const fieldsSchema = v.object({
  method: v.picklist(METHODS),
  path: pathSchema,
  headers: headersSchema,
  body: v.string(),
  /** Sends a body that is not valid JSON, to test how a script handles one. */
  allowInvalidJson: v.boolean(),
});

/** Turns the composer's fields into a request. The body is JSON unless Content-Type says not. */
export const requestDraftSchema = v.pipe(
  fieldsSchema,
  v.rawTransform(({ dataset: { value: fields }, addIssue, NEVER }): HttpRequest => {
    const { method, path, headers, body } = fields;
    if (!canHaveBody(method) || body.trim() === '') return { method, path, headers };

    const typeName = findHeaderName(Object.keys(headers), 'Content-Type') ?? 'Content-Type';
    const contentType = headers[typeName] ?? 'application/json';
    if (!/[/+]json\b/i.test(contentType)) return { method, path, headers, body };

    const json = repairJson(body);
    const message = findJsonMistake(json);
    if (message !== null && !fields.allowInvalidJson) {
      addIssue({
        message,
        path: [{ type: 'object', origin: 'value', input: fields, key: 'body', value: body }],
      });
      return NEVER;
    }
    return { method, path, headers: { ...headers, [typeName]: contentType }, body: json };
  }),
);

export type RequestDraft = v.InferInput<typeof requestDraftSchema>;

/** Fills the composer's fields from `request`, leaving out its uploads. */
export function createRequestDraft({
  method,
  path,
  headers,
  body,
  form,
}: HttpRequest): RequestDraft {
  const formHeaders = form ? { 'Content-Type': 'application/x-www-form-urlencoded' } : {};
  return {
    method: METHODS.find(candidate => candidate === method) ?? 'GET',
    path,
    headers: Object.entries({ ...formHeaders, ...headers })
      .map(([name, value]) => `${name}: ${value}`)
      .join('\n'),
    body: form ? encodeForm(form) : (body ?? ''),
    allowInvalidJson: false,
  };
}
